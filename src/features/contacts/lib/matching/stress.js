const STRESS_PATTERN = /[άέήίόύώΐΰ\u0301]/i;
// A digraph is one vowel, and so is the drawn-out ending of «Μαρίααα».
const VOWEL_PATTERN = /[αεο][ιυ]|([αεηιουωϊϋ])\1*/gi;

export function hasStress(word) {
  return STRESS_PATTERN.test(word);
}

function countSyllablesAfterStress(word) {
  return word.slice(word.search(STRESS_PATTERN) + 1).match(VOWEL_PATTERN)?.length ?? 0;
}

/** Tells whether both Greek words have an accent, and on different syllables. */
export function isStressedDifferently(firstWord, secondWord) {
  return (
    hasStress(firstWord) &&
    hasStress(secondWord) &&
    countSyllablesAfterStress(firstWord) !== countSyllablesAfterStress(secondWord)
  );
}
