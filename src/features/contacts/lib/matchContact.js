import { chooseNameDay } from "./matching/chooseNameDay";
import { isNameInContext } from "./matching/context";
import { findName } from "./matching/findName";
import { parseWord } from "./matching/parseWord";
import { splitIntoWords } from "./matching/splitIntoWords";
import { isAlsoSurname } from "./matching/surnames";
import { WORD_ROLES } from "./matching/wordRoles";

function matchWord(word, typedWords, wordIndex, englishNamesEnabled) {
  const match = word.role === null ? findName(word, englishNamesEnabled) : null;
  return match !== null && isNameInContext(match, typedWords, wordIndex) ? match : null;
}

/** The first name in `typedWords` wins, unless it may be the surname of the word after it. */
function findFirstName(typedWords, englishNamesEnabled) {
  let possibleSurname = null;
  for (let wordIndex = 0; wordIndex < typedWords.length; wordIndex++) {
    const word = parseWord(typedWords[wordIndex]);
    const match = matchWord(word, typedWords, wordIndex, englishNamesEnabled);
    if (match !== null && !match.isTentative && !isAlsoSurname(match.entries[0])) {
      return match;
    }
    if (possibleSurname !== null || word.role === WORD_ROLES.stop) {
      break;
    }
    possibleSurname = match;
  }
  return possibleSurname;
}

/**
 * Finds the name day of a contact. `matchedName` is the Greek variant in the nominative, and
 * `typedName` is the word that stood for it. `candidateIds` are primary NameDays, best first;
 * `nameDayId` is null when there is none or none dominates.
 */
export function matchContact({ givenName, familyName }, { englishNamesEnabled = true } = {}) {
  const typedWords = splitIntoWords(`${givenName ?? ""} ${familyName ?? ""}`);
  const match = findFirstName(typedWords, englishNamesEnabled);
  if (match === null) {
    return { nameDayId: null, matchedName: null, typedName: null, candidateIds: [] };
  }
  const { nameDayId, matchedName, candidateIds } = chooseNameDay(match.entries);
  return { nameDayId, matchedName, typedName: match.word.typed, candidateIds };
}
