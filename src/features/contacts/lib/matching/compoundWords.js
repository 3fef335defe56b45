import { findMainName } from "./mainNames";

const MIN_POPULARITY = 70;
const MIN_NAME_LENGTH = 5;
// Nearly every double name that is written as one word begins with Μαρία or Άννα.
const DOUBLE_NAME_PATTERN = /^(MARIA|ANA)(.{4,})$/;
// A final vowel, N or S makes another name or a genitive: Marian, «Μαρίας».
const TRAILING_INITIAL_PATTERN = /[^AEIOUNS]$/;
const LEADING_INITIAL_PATTERN = /^[A-ZΑ-Ω][A-ZΆ-Ω][a-zά-ώ]/;

/** Returns the entry of the first name in «Μαριαχριστίνα». */
export function findDoubleName(phoneticKey) {
  const parts = DOUBLE_NAME_PATTERN.exec(phoneticKey);
  return parts !== null && findMainName(parts[2])?.nameDay.gender === "female"
    ? findMainName(parts[1])
    : undefined;
}

function findPopularName(phoneticKey) {
  const entry = phoneticKey.length >= MIN_NAME_LENGTH ? findMainName(phoneticKey) : undefined;
  return entry?.nameDay.popularity >= MIN_POPULARITY ? entry : undefined;
}

/** Returns the entry of the name in "mariak" or "KMaria". */
export function findNameWithInitial(phoneticKey, typedWord) {
  if (TRAILING_INITIAL_PATTERN.test(phoneticKey)) {
    return findPopularName(phoneticKey.slice(0, -1));
  }
  return LEADING_INITIAL_PATTERN.test(typedWord)
    ? findPopularName(phoneticKey.slice(1))
    : undefined;
}
