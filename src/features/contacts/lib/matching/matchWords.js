import { isRuledOutByNextWord, isRuledOutByPreviousWord } from "./context";
import { WORD_ROLES } from "./wordRoles";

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
 * Returns the result of the first word that is a name in its context, or null. A name that may be
 * a surname gives way to a name right after it.
 */
export function matchWords(typedWords, analyzeWord) {
  let result = null;

  for (let wordIndex = 0; wordIndex < typedWords.length; wordIndex++) {
    const analysis = analyzeWord(typedWords[wordIndex]);
    const isName =
      analysis.match !== null && fitsContext(analysis, typedWords, wordIndex, analyzeWord);
    if (isName && !analysis.mayBeSurname) {
      return analysis.result;
    }
    if (result !== null || analysis.word.role === WORD_ROLES.stop) {
      break;
    }
    if (isName) {
      result = analysis.result;
    }
  }
  return result;
}
