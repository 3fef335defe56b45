// More than the distinct words of a large address book. A full cache starts again.
const MAX_CACHE_SIZE = 20_000;

/** Returns `compute` with a cache, since names repeat. `compute(word)` must not return undefined. */
export function memoizeByWord(compute) {
  const resultByWord = new Map();

  return function getResult(word) {
    let result = resultByWord.get(word);
    if (result === undefined) {
      if (resultByWord.size === MAX_CACHE_SIZE) {
        resultByWord.clear();
      }
      result = compute(word);
      resultByWord.set(word, result);
    }
    return result;
  };
}
