import { hasGreekLetters } from "../../../shared/lib/text/transliterate";
import { findNameEntry, isForeignName } from "./nameWords";
import { getVocativeOfOs } from "./vocativeOfOs";

const WORD_PATTERN = /[0-9A-Za-zÀ-țΆ-ώἀ-ῼ]+/g;
const SIGMA_ENDING_PATTERN = /.(?:[αάεέηήιίοόυύaehiouy]|ef)[ςσs]$/i;
const OS_ENDING_PATTERN = /[οόo].$/i;
// The endings that show a word outside the name index to be a Greek masculine.
const GREEK_ENDING_PATTERN = /(?:[αάηήοόέ]|[οε]ύ|ππου)[ςσ]$/i;
const GREEKLISH_ENDING_PATTERN =
  /(?:(?:ak|oul|id|ad|iot|tr)[ih]|(?:ak|oul|[gnrst]i|ts)o|ppou|(?:mp|b)a(?:mp|mb|b)a|patera|theio|nono)s$/i;
const LATIN_ENDING_PATTERN = /[^eo]us$/i;

function isGreekMasculine(word, entry) {
  if (isForeignName(word) || LATIN_ENDING_PATTERN.test(word)) {
    return false;
  }
  if (entry) {
    return entry.nameDay.gender === "male";
  }
  return (hasGreekLetters(word) ? GREEK_ENDING_PATTERN : GREEKLISH_ENDING_PATTERN).test(word);
}

function getWordVocative(word) {
  const entry = findNameEntry(word);
  if (!SIGMA_ENDING_PATTERN.test(word) || !isGreekMasculine(word, entry)) {
    return word;
  }
  return OS_ENDING_PATTERN.test(word) ? getVocativeOfOs(word, entry) : word.slice(0, -1);
}

/**
 * Returns `name` in the vocative, in its own alphabet and case. Only Greek masculine names in -ς
 * change, each part of a double name included.
 */
export function getVocative(name) {
  return name.normalize("NFC").replace(WORD_PATTERN, getWordVocative);
}
