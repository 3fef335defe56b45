import namesUsedAsSurnames from "../../data/namesUsedAsSurnames.json";

// The patterns apply to phonetic keys.
const SURNAME_ONLY_ENDING_PATTERN = /(?:OU|OPOULOS|IDIS|IADIS|ATOS)$/;
const DIMINUTIVE_SURNAME_ENDING_PATTERN = /...AK[IO]S$/;
const USUAL_SURNAME_ENDING_PATTERN = /..(?:[AEIO]S|OU|.[AI])$/;

const NAMES_USED_AS_SURNAMES = new Set(namesUsedAsSurnames);

/** Tells whether `word` ends like Γεωργίου, from which no first name may be derived. */
export function isSurnameOnly(word) {
  return SURNAME_ONLY_ENDING_PATTERN.test(word.phoneticKeys[0]);
}

export function mayBeGreekSurname(word) {
  return word.phoneticKeys.some((key) => USUAL_SURNAME_ENDING_PATTERN.test(key));
}

/** Tells whether the name of `entry` is a surname too, as Πετράκης and Ρήγας are. */
export function isAlsoSurname(entry) {
  return (
    NAMES_USED_AS_SURNAMES.has(entry.name) ||
    DIMINUTIVE_SURNAME_ENDING_PATTERN.test(entry.phoneticKey)
  );
}
