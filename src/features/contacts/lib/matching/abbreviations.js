import { getPhoneticKey } from "../../../../shared/lib/text/phoneticKeys";
import shortestAbbreviations from "../../data/abbreviations.json";

const CONSONANT_PATTERN = /[^αεηιουω]/;

/**
 * Returns the phonetic keys of a name cut after any consonant, from its shortest abbreviation on:
 * «Κων.», «Κωνστ.», «Κωνσταντ.».
 */
export function listAbbreviations({ name, spelling }) {
  const keys = [];
  const minLength = shortestAbbreviations[name]?.length ?? spelling.length;
  for (let length = minLength; length < spelling.length; length++) {
    if (CONSONANT_PATTERN.test(spelling[length - 1])) {
      keys.push(getPhoneticKey(spelling.slice(0, length)));
    }
  }
  return keys;
}
