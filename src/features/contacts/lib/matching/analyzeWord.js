import { memoizeByWord } from "../../../../shared/lib/text/memoizeByWord";
import { createMatchResult } from "./createMatchResult";
import { dependsOnLaterWords } from "./context";
import { findName } from "./findName";
import { parseWord } from "./parseWord";
import { isAlsoSurname, isSurnameOnly } from "./surnames";
import { WORD_ROLES } from "./wordRoles";

const SKIPPED_WORD = { match: null, isStopWord: false };
const STOP_WORD = { match: null, isStopWord: true };

function analyzeWord(typedWord, englishNamesEnabled) {
  if (isSurnameOnly(typedWord)) {
    return SKIPPED_WORD;
  }
  const word = parseWord(typedWord);
  const match = word.role === null ? findName(word, englishNamesEnabled) : null;
  if (match === null) {
    return word.role === WORD_ROLES.stop ? STOP_WORD : SKIPPED_WORD;
  }
  return {
    match,
    isStopWord: false,
    result: createMatchResult(match),
    mayBeSurname: match.isTentative || isAlsoSurname(match.entries[0]),
    isNameWhenFirst: !dependsOnLaterWords(match),
  };
}

const analyzeWithEnglishNames = memoizeByWord((typedWord) => analyzeWord(typedWord, true));
const analyzeWithoutEnglishNames = memoizeByWord((typedWord) => analyzeWord(typedWord, false));

/** Returns a cached function from a typed word to all that is known of it without context. */
export function getWordAnalyzer(englishNamesEnabled) {
  return englishNamesEnabled ? analyzeWithEnglishNames : analyzeWithoutEnglishNames;
}
