import { memoizeByWord } from "../../../../shared/lib/text/memoizeByWord";
import { dependsOnNextWord } from "./context";
import { createMatchResult } from "./createMatchResult";
import { findName } from "./findName";
import { parseWord } from "./parseWord";
import { isAlsoSurname } from "./surnames";

function analyzeWord(typedWord, englishNamesEnabled) {
  const word = parseWord(typedWord);
  const match = word.role === null ? findName(word, englishNamesEnabled) : null;
  if (match === null) {
    return { word, match };
  }
  return {
    word,
    match,
    result: createMatchResult(match),
    mayBeSurname: match.isTentative || isAlsoSurname(match.entries[0]),
    needsNextWord: dependsOnNextWord(match),
  };
}

const analyzeWithEnglishNames = memoizeByWord((typedWord) => analyzeWord(typedWord, true));
const analyzeWithoutEnglishNames = memoizeByWord((typedWord) => analyzeWord(typedWord, false));

/** Returns a cached function from a typed word to all that is known of it without context. */
export function getWordAnalyzer(englishNamesEnabled) {
  return englishNamesEnabled ? analyzeWithEnglishNames : analyzeWithoutEnglishNames;
}
