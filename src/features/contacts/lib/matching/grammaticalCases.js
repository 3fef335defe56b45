import { isMainName } from "../../../calendar/lib/nameIndex";
import { findMainName } from "./mainNames";
import { getStressIndex } from "./stress";
import { isAlsoSurname } from "./surnames";

const MIN_INFLECTED_POPULARITY = 50;

function findInflectedName(nominativeKey, gender) {
  const entry = findMainName(nominativeKey);
  return entry?.nameDay.gender === gender && entry.nameDay.popularity >= MIN_INFLECTED_POPULARITY
    ? entry
    : undefined;
}

/** Returns the entry of the man's name that lost its final «ς»: «Γιώργο», "Dimitri". */
export function findVocativeBase(phoneticKey) {
  const entry = findInflectedName(`${phoneticKey}S`, "male");
  // «Γιαννάκη» is a woman's surname.
  return entry && !isAlsoSurname(entry) ? entry : undefined;
}

/** «Κώστα» is the genitive of Κώστας, and «Ζωής» of Ζωή. Genitives in -ου match no name anyway. */
function findGenitiveBase(phoneticKey) {
  if (phoneticKey.endsWith("S")) {
    return findInflectedName(phoneticKey.slice(0, -1), "female");
  }
  return phoneticKey.endsWith("O") ? undefined : findInflectedName(`${phoneticKey}S`, "male");
}

/** Tells whether the word of a match is likelier a genitive, as «Ηλία» is, than a nominative. */
export function isGenitive({ word, entries: [entry] }) {
  if (!word.phoneticKeys.some(findGenitiveBase)) {
    return false;
  }
  if (!word.phoneticKeys.includes(entry.phoneticKey)) {
    return true;
  }
  const stressIndex = getStressIndex(word.typed);
  return stressIndex === -1 ? !isMainName(entry) : stressIndex !== getStressIndex(entry.name);
}
