import { hasGreekLetters, transliterateToLatin } from "../../../../shared/lib/text/transliterate";
import { getNameIndex, isMainName, isRareName } from "../../../calendar/lib/nameIndex";
import { isPopularName } from "./popularNames";
import { isStressedDifferently } from "./stress";

// A key of this length is seldom shared by an unrelated word.
const MIN_DISTINCTIVE_KEY_LENGTH = 7;
// Verbs and plurals end like this («δώσεις», «ξένοι»), and misspelled names do not.
const GREEK_INFLECTION_PATTERN = /(?:ει|οι|εισ|ωσ)$/;
const ENGLISH_ENDING_PATTERN = /(?:[^o]y|ee)$/;
const U_LETTER_PATTERN = /[υθ]/;

function isDistinctive(entry) {
  return entry.phoneticKey.length >= MIN_DISTINCTIVE_KEY_LENGTH;
}

/** Tells whether the letters of `word` show that it only sounds like the name of `entry`. */
export function isDifferentWord(word, entry) {
  if (hasGreekLetters(word.spelling)) {
    return (
      GREEK_INFLECTION_PATTERN.test(word.spelling) || isStressedDifferently(word.typed, entry.name)
    );
  }
  // Greeklish has a "u" only for «υ» or «θ», so "Luna" is not Λίνα.
  return word.spelling.includes("u") && !U_LETTER_PATTERN.test(entry.spelling);
}

function allowsLooseSpelling(word, entry) {
  if (isPopularName(entry)) {
    return true;
  }
  if (hasGreekLetters(word.spelling)) {
    return isMainName(entry) || (isDistinctive(entry) && !isRareName(entry));
  }
  const looksEnglish = ENGLISH_ENDING_PATTERN.test(word.spelling) && !entry.spelling.endsWith("υ");
  return isDistinctive(entry) || !(isRareName(entry) || looksEnglish);
}

function isSpellingOf(word, entry) {
  return allowsLooseSpelling(word, entry)
    ? !isDifferentWord(word, entry)
    : word.spelling === transliterateToLatin(entry.spelling);
}

/** Returns the entries of the names that sound like `word` and may be spelled so, or undefined. */
export function findNamesBySound(word) {
  const { entriesByPhoneticKey } = getNameIndex();
  for (let keyIndex = 0; keyIndex < word.phoneticKeys.length; keyIndex++) {
    const entries = entriesByPhoneticKey
      .get(word.phoneticKeys[keyIndex])
      ?.filter((entry) => isSpellingOf(word, entry));
    if (entries?.length > 0) {
      return entries;
    }
  }
  return undefined;
}
