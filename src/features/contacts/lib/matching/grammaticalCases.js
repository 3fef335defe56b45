import { isMainName, isRareName } from "../../../calendar/lib/nameIndex";
import { createFormLookup } from "./createFormLookup";
import { hasStress, isStressedDifferently } from "./stress";
import { hasSurnameEnding } from "./surnames";

/** Returns the phonetic key of a man's name without its final «ς»: «Γιώργο», "Dimitri". */
export function listVocatives(entry) {
  // «Γιαννάκη» is a woman's surname.
  const hasVocative =
    entry.nameDay.gender === "male" && entry.phoneticKey.endsWith("S") && !hasSurnameEnding(entry);
  return hasVocative ? [entry.phoneticKey.slice(0, -1)] : [];
}

/** Leaves out the genitive in «-ου», which is never spelled like a name. */
function listGenitives(entry) {
  return entry.nameDay.gender === "female"
    ? [`${entry.phoneticKey}S`]
    : listVocatives(entry).filter((key) => !key.endsWith("O"));
}

const findGenitiveBase = createFormLookup(listGenitives);

function isSurelyNominative(word, entry) {
  if (isRareName(entry) || !word.phoneticKeys.includes(entry.phoneticKey)) {
    return false;
  }
  return hasStress(word.typed)
    ? !isStressedDifferently(word.typed, entry.name)
    : isMainName(entry) || entry.nameDay.gender === "male";
}

/** Tells whether `word`, which matched `entry`, is likelier a genitive: «Ηλία» is not Ήλια. */
export function isGenitive(word, entry) {
  return findGenitiveBase(word) !== undefined && !isSurelyNominative(word, entry);
}
