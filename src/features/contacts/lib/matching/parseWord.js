import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { listPhoneticKeys } from "../../../../shared/lib/text/phoneticKeys";
import { listLookAlikeReadings, mayHaveLookAlikes } from "./lookAlikes";
import { isSurnameOnly } from "./surnames";
import { findWordRole, WORD_ROLES } from "./wordRoles";

const MAX_INITIALS_LENGTH = 2;

function createWord(typed, spelling, phoneticKeys) {
  return { typed, spelling, phoneticKeys, role: findWordRole(typed, spelling, phoneticKeys) };
}

/** Returns `{ typed, spelling, phoneticKeys, role }`. Only a word with no role can be a name. */
export function parseWord(typedWord) {
  // Surnames seldom repeat, so skipping their keys saves most of the time that a cache cannot.
  if (isSurnameOnly(typedWord)) {
    return { typed: typedWord, spelling: "", phoneticKeys: [], role: WORD_ROLES.ordinary };
  }
  if (mayHaveLookAlikes(typedWord)) {
    const spellings = listLookAlikeReadings(typedWord).map(normalizeText);
    return createWord(typedWord, spellings[0], [...new Set(spellings.flatMap(listPhoneticKeys))]);
  }
  const spelling = normalizeText(typedWord);
  return createWord(typedWord, spelling, listPhoneticKeys(spelling));
}

export function isInitials(word) {
  return word.typed.length <= MAX_INITIALS_LENGTH;
}
