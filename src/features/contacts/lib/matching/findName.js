import { getNameIndex, isRareName } from "../../../calendar/lib/nameIndex";
import { findDerivedName } from "./derivedForms";
import { isGenitive } from "./grammaticalCases";
import { findNamesBySound } from "./phoneticSpellings";

function findListedNames(word, englishNamesEnabled) {
  const { entriesBySpelling, entriesByEnglishName, entriesByLatinName } = getNameIndex();
  return (
    entriesBySpelling.get(word.spelling) ??
    (englishNamesEnabled ? entriesByEnglishName.get(word.spelling) : undefined) ??
    findNamesBySound(word) ??
    entriesByLatinName.get(word.spelling)
  );
}

/**
 * Returns `{ word, entries, isTentative }` for the name that `word` spells, or null. A rare name,
 * a possible genitive and a form derived by rule are tentative: context can rule them out.
 */
export function findName(word, englishNamesEnabled) {
  const entries = findListedNames(word, englishNamesEnabled);
  if (entries !== undefined) {
    return { word, entries, isTentative: isRareName(entries[0]) || isGenitive(word, entries[0]) };
  }
  const derivedEntry = findDerivedName(word);
  return derivedEntry === undefined ? null : { word, entries: [derivedEntry], isTentative: true };
}
