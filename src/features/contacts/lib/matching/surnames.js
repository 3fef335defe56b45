import namesUsedAsSurnames from "../../data/namesUsedAsSurnames.json";
import { findPopularName } from "./popularNames";

// Shorter words with these endings include «Αγίου».
const MIN_SURNAME_LENGTH = 7;
const SURNAME_ONLY_PATTERN =
  /(?:(?:[ιί]δ?|[αά][δκτ]|γλ|πο[υύ]λ)ου|πουλο[ςσ]|(?:id?|a[dkt]|gl|poul)ou|poulos)$/i;
// The endings below apply to phonetic keys.
const DIMINUTIVE_SURNAME_ENDING_PATTERN = /...AK[IO]S$/;
const GREEK_SURNAME_ENDING_PATTERN = /...(?:[AEIO]S|OU|.[AI])$/;
const MALE_NAME_ENDINGS = ["OS", "IOS", "IS", "AS"];

const NAMES_USED_AS_SURNAMES = new Set(namesUsedAsSurnames);

/** Tells whether `typedWord` ends like Γεωργίου or Μαρκόπουλος, as no first name does. */
export function isSurnameOnly(typedWord) {
  return typedWord.length >= MIN_SURNAME_LENGTH && SURNAME_ONLY_PATTERN.test(typedWord);
}

export function mayBeGreekSurname(word) {
  return word.phoneticKeys.some((key) => GREEK_SURNAME_ENDING_PATTERN.test(key));
}

export function hasSurnameEnding(entry) {
  return DIMINUTIVE_SURNAME_ENDING_PATTERN.test(entry.phoneticKey);
}

/** Tells whether the name of `entry` is a surname too, as Πετράκης and Ρήγας are. */
export function isAlsoSurname(entry) {
  return NAMES_USED_AS_SURNAMES.has(entry.name) || hasSurnameEnding(entry);
}

/**
 * Tells the surname «Δημητράκη» from the diminutive «Δημητράκι». In Latin letters they are alike,
 * and the surname is likelier when a man's name has the same stem.
 */
export function isFeminineSurname({ spelling, phoneticKeys }) {
  if (!spelling.endsWith("aki")) {
    return spelling.endsWith("ακη") || spelling.endsWith("akh");
  }
  const stem = phoneticKeys[0].slice(0, -"AKI".length);
  return MALE_NAME_ENDINGS.some((ending) => findPopularName(stem + ending) !== undefined);
}
