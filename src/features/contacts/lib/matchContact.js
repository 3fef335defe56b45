import { getWordAnalyzer } from "./matching/analyzeWord";
import { isRuledOutByNextWord, isRuledOutByPreviousWord } from "./matching/context";
import { splitIntoWords } from "./matching/splitIntoWords";
import { WORD_ROLES } from "./matching/wordRoles";

const NO_MATCH = { nameDayId: null, matchedName: null, typedName: null, candidateIds: [] };

function fitsContext({ match, needsNextWord }, typedWords, wordIndex, analyzeWord) {
  if (
    wordIndex > 0 &&
    isRuledOutByPreviousWord(match, analyzeWord(typedWords[wordIndex - 1]).word)
  ) {
    return false;
  }
  const isLastWord = wordIndex === typedWords.length - 1;
  return (
    isLastWord ||
    !needsNextWord ||
    !isRuledOutByNextWord(match, analyzeWord(typedWords[wordIndex + 1]).word)
  );
}

/**
 * Finds the name day of a contact. The first word that is a name wins, unless it may be the
 * surname of the name after it.
 *
 * `matchedName` is the Greek variant in the nominative, and `typedName` is the word that stood for
 * it. `candidateIds` are primary NameDays, best first; `nameDayId` is null when there is none or
 * none dominates. Contacts with the same name share one result object, so do not change it.
 */
export function matchContact({ givenName, familyName }, options) {
  const analyzeWord = getWordAnalyzer(options?.englishNamesEnabled ?? true);
  const typedWords = splitIntoWords(`${givenName ?? ""} ${familyName ?? ""}`);
  let result = NO_MATCH;

  for (let wordIndex = 0; wordIndex < typedWords.length; wordIndex++) {
    const analysis = analyzeWord(typedWords[wordIndex]);
    const isName =
      analysis.match !== null && fitsContext(analysis, typedWords, wordIndex, analyzeWord);
    if (isName && !analysis.mayBeSurname) {
      return analysis.result;
    }
    if (result !== NO_MATCH || analysis.word.role === WORD_ROLES.stop) {
      break;
    }
    if (isName) {
      result = analysis.result;
    }
  }
  return result;
}
