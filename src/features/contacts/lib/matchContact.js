import { getWordAnalyzer } from "./matching/analyzeWord";
import { matchWords } from "./matching/matchWords";
import { splitIntoWords } from "./matching/splitIntoWords";

const NO_MATCH = { nameDayId: null, matchedName: null, typedName: null, candidateIds: [] };

/**
 * Finds the name day of a contact. `matchedName` is the Greek variant in the nominative, and
 * `typedName` is the word that stood for it. `candidateIds` are primary NameDays, best first;
 * `nameDayId` is null when there is none or none dominates.
 *
 * Contacts with the same name share one result object, so do not change it.
 */
export function matchContact({ givenName, familyName }, options) {
  const analyzeWord = getWordAnalyzer(options?.englishNamesEnabled ?? true);
  const givenWords = splitIntoWords(givenName ?? "");

  // Most contacts begin with a name that no later word can overrule.
  const firstWord = givenWords.length > 0 ? analyzeWord(givenWords[0]) : null;
  if (firstWord?.match && !firstWord.mayBeSurname && !firstWord.needsNextWord) {
    return firstWord.result;
  }

  const typedWords = familyName ? givenWords.concat(splitIntoWords(familyName)) : givenWords;
  return matchWords(typedWords, analyzeWord) ?? NO_MATCH;
}
