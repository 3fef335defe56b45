import { findPopularName } from "./popularNames";

const MIN_NAME_LENGTH = 5;
// Nearly every double name that is written as one word begins with Μαρία or Άννα.
const DOUBLE_NAME_PATTERN = /^(MARIA|ANA)(.{5,})$/;
// Other final letters make foreign words and names: "stellar", "Marian", «Μαρίας».
const TRAILING_INITIAL_PATTERN = /[AIS][DFGHKMPTVZ]$/;
const LEADING_INITIAL_PATTERN = /^[A-ZΑ-Ω][A-ZΆ-Ω][a-zά-ώ]{3}/;

/** Returns the entry of the first name in «Μαριαχριστίνα». */
export function findDoubleName(word) {
  const parts = DOUBLE_NAME_PATTERN.exec(word.phoneticKeys[0]);
  return parts && findPopularName(parts[2])?.nameDay.gender === "female"
    ? findPopularName(parts[1])
    : undefined;
}

/** Returns the entry of the name in "mariak" or "KMaria". */
export function findNameWithInitial(word) {
  const key = word.phoneticKeys[0];
  if (key.length > MIN_NAME_LENGTH && TRAILING_INITIAL_PATTERN.test(key)) {
    return findPopularName(key.slice(0, -1));
  }
  return LEADING_INITIAL_PATTERN.test(word.typed) ? findPopularName(key.slice(1)) : undefined;
}
