const STRESSED_LETTER_PATTERN = /[άέήίόύώΐΰ]|.\u0301/i;

/** Returns the index of the accented letter of a Greek word, or -1 when it has none. */
export function getStressIndex(word) {
  return word.search(STRESSED_LETTER_PATTERN);
}
