import { getNameIndex, isRareName } from "../../../calendar/lib/nameIndex";
import { findDerivedName } from "./derivedForms";
import { isGenitive } from "./grammaticalCases";
import { findNamesBySound } from "./phoneticSpellings";

function findListedNames(word) {
  const { entriesBySpelling, entriesByEnglishName, entriesByLatinName } = getNameIndex();
  return (
    entriesBySpelling.get(word.spelling) ??
    entriesByEnglishName.get(word.spelling) ??
    findNamesBySound(word) ??
    entriesByLatinName.get(word.spelling)
  );
}

/**
 * Returns `{ word, entries, isTentative }` for the name that `word` spells, or null. A rare name,
 * a possible genitive and a form derived by rule are tentative: context can rule them out.
 */
export function findName(word, englishNamesEnabled) {
  // "Nick" and "Matthew" would otherwise still match by their sound.
  if (!englishNamesEnabled && getNameIndex().entriesByEnglishName.has(word.spelling)) {
    return null;
  }
  const entries = findListedNames(word);
  if (entries !== undefined) {
    return { word, entries, isTentative: isRareName(entries[0]) || isGenitive(word, entries[0]) };
  }
  const derivedEntry = findDerivedName(word);
  return derivedEntry === undefined ? null : { word, entries: [derivedEntry], isTentative: true };
}
