import { hasGreekLetters, transliterateToLatin } from "../../../../shared/lib/text/transliterate";
import { getNameIndex, isMainName, isRareName } from "../../../calendar/lib/nameIndex";
import { isPopularName } from "./popularNames";
import { isStressedDifferently } from "./stress";

// A key of this length is seldom shared by an unrelated word.
const MIN_DISTINCTIVE_KEY_LENGTH = 7;
// Verbs and plurals end like this («δώσεις», «ξένοι»), and misspelled names do not.
const GREEK_INFLECTION_PATTERN = /(?:ει|οι|εισ|ωσ)$/;
const ENGLISH_ENDING_PATTERN = /(?:[^o]y|ee)$/;

function isDistinctive(entry) {
  return entry.phoneticKey.length >= MIN_DISTINCTIVE_KEY_LENGTH;
}

function isGreekMisspelling(word, entry) {
  return (
    !isRareName(entry) &&
    (isMainName(entry) || isDistinctive(entry)) &&
    !isDifferentGreekWord(word, entry)
  );
}

function isLatinSpelling(word, entry) {
  if (isPopularName(entry) || isDistinctive(entry)) {
    return true;
  }
  const needsExactSpelling = isRareName(entry) || ENGLISH_ENDING_PATTERN.test(word.spelling);
  return !needsExactSpelling || word.spelling === transliterateToLatin(entry.spelling);
}

function isSpellingOf(word, entry) {
  return hasGreekLetters(word.spelling)
    ? isGreekMisspelling(word, entry)
    : isLatinSpelling(word, entry);
}

/** Tells whether the accent or the ending of `word` shows that it is not the name of `entry`. */
export function isDifferentGreekWord(word, entry) {
  return (
    GREEK_INFLECTION_PATTERN.test(word.spelling) || isStressedDifferently(word.typed, entry.name)
  );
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
