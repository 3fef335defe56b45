/** What the name index knows about one typed word. */
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { getPhoneticKey } from "../../../shared/lib/text/phoneticKeys";
import { getNameIndex } from "../../calendar/lib/nameIndex";
import { findByKeys } from "../../contacts/lib/matching/findByKeys";
import { parseWord } from "../../contacts/lib/matching/parseWord";
import { hasStress, isStressedDifferently } from "../../contacts/lib/matching/stress";
import foreignNames from "../data/foreignNames.json";

const FOREIGN_NAME_BY_SPELLING = new Map(
  Object.values(foreignNames)
    .flat()
    .map((name) => [normalizeText(name), name]),
);

export function getWordKey(word) {
  return getPhoneticKey(normalizeText(word));
}

/** Tells whether `word` is `referenceWord` in some spelling, Greeklish included. */
export function isSpellingOf(word, referenceWord) {
  return (
    parseWord(word).phoneticKeys.includes(getWordKey(referenceWord)) &&
    !isStressedDifferently(word, referenceWord)
  );
}

/** Returns the entry of the most popular Greek name that `word` spells, or undefined. */
export function findNameEntry(word) {
  const { entriesBySpelling, entriesByPhoneticKey } = getNameIndex();
  const { spelling, phoneticKeys } = parseWord(word);
  return (entriesBySpelling.get(spelling) ?? findByKeys(entriesByPhoneticKey, phoneticKeys))?.[0];
}

/** Capitals and Greeklish have no accent, so their stress comes from the name's `entry`. */
export function getStressedWord(word, entry) {
  return hasStress(word) ? word : (entry?.name ?? word);
}

/** Tells whether `word` only looks like a Greek name. The accent tells «Νίκολας» from «Νικόλας». */
export function isForeignName(word) {
  const foreignName = FOREIGN_NAME_BY_SPELLING.get(normalizeText(word));
  if (foreignName === undefined) {
    return false;
  }
  return !isStressedDifferently(getStressedWord(word, findNameEntry(word)), foreignName);
}
