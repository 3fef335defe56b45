import { hasGreekLetters, transliterateToLatin } from "../../../../shared/lib/text/transliterate";
import { getNameIndex, isMainName, isRareName } from "../../../calendar/lib/nameIndex";
import { findAbbreviatedName } from "./abbreviations";
import { findNameWithInitial, findDoubleName } from "./compoundWords";
import { findByKeys } from "./findByKeys";
import { findDiminutiveBase } from "./diminutives";
import { findVocativeBase } from "./grammaticalCases";
import { findMisspelledName } from "./misspellings";
import { isSurnameOnly } from "./surnames";

// A key of this length is seldom shared by an unrelated word.
const MIN_DISTINCTIVE_KEY_LENGTH = 7;

/** Tells whether `word`, which sounds like the name of `entry`, is a spelling of that name. */
function isAcceptedSpelling(word, entry) {
  if (isMainName(entry)) {
    return true;
  }
  const isDistinctive = entry.phoneticKey.length >= MIN_DISTINCTIVE_KEY_LENGTH;
  if (hasGreekLetters(word.spelling)) {
    return !isRareName(entry) && isDistinctive;
  }
  return (
    !isRareName(entry) || isDistinctive || word.spelling === transliterateToLatin(entry.spelling)
  );
}

function findPhoneticName(word) {
  const entries = findByKeys(getNameIndex().entriesByPhoneticKey, word.phoneticKeys);
  const acceptedEntries = entries?.filter((entry) => isAcceptedSpelling(word, entry));
  return acceptedEntries?.length > 0 ? acceptedEntries : undefined;
}

function findListedName(word, englishNamesEnabled) {
  const { entriesBySpelling, entriesByEnglishName, entriesByLatinName } = getNameIndex();
  return (
    entriesBySpelling.get(word.spelling) ??
    (englishNamesEnabled ? entriesByEnglishName.get(word.spelling) : undefined) ??
    findPhoneticName(word) ??
    entriesByLatinName.get(word.spelling)
  );
}

function findDerivedName(word) {
  for (const key of word.phoneticKeys) {
    const entry =
      findDiminutiveBase(key) ??
      findVocativeBase(key) ??
      findDoubleName(key) ??
      findNameWithInitial(key, word.typed) ??
      findMisspelledName(key);
    if (entry !== undefined) {
      return [entry];
    }
  }
  return findAbbreviatedName(word);
}

/**
 * Returns `{ word, entries, isTentative }` for the name that `word` spells, or null. A rare name
 * and a form that was derived by rule are tentative: the words around them can rule them out.
 */
export function findName(word, englishNamesEnabled) {
  const entries = findListedName(word, englishNamesEnabled);
  if (entries !== undefined) {
    return { word, entries, isTentative: isRareName(entries[0]) };
  }
  const derivedEntries = isSurnameOnly(word) ? undefined : findDerivedName(word);
  return derivedEntries === undefined ? null : { word, entries: derivedEntries, isTentative: true };
}
