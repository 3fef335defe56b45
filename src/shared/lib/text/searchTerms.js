/** A query word finds a text word when one of its query terms starts one of the text's terms. */
import { normalizeText } from "./normalizeText";
import { listPhoneticKeys } from "./phoneticKeys";
import { transliterateToLatin } from "./transliterate";

// Letters of every alphabet, and digits. The gaps are punctuation, symbols and emoji.
const WORD_PATTERN = /[0-9a-zß-\u0373\u0388-\u1ffc\u3040-\ud7ff]+/g;

export function splitIntoNormalizedWords(text) {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

export function listQueryTerms(normalizedWord) {
  return [normalizedWord, ...listPhoneticKeys(normalizedWord)];
}

/** The Latin spelling serves half-typed digraphs: "at" starts "athina", but AT is not AQINA. */
export function listTextTerms(normalizedWord) {
  return [transliterateToLatin(normalizedWord), ...listQueryTerms(normalizedWord)];
}
