import { hasStress } from "../../contacts/lib/matching/stress";
import exceptions from "../data/vocativeExceptions.json";
import { getStressedWord, getWordKey } from "./nameWords";

const KEYS_ENDING_IN_O = new Set(exceptions.endingInO.map(getWordKey));
const KEYS_ENDING_IN_E = new Set(exceptions.endingInE.map(getWordKey));

const OXYTONE_PATTERN = /ό[ςσ]$/;
const PAROXYTONE_PATTERN = /[άέήίόύώΐΰ][^αεηιουωϊϋ]*[οω][ςσ]$/;
// These two apply to phonetic keys. An I before a vowel is a glide, as in «Γιώργος».
const TWO_SYLLABLE_PATTERN = /^[^AEIO]*I?(?:OU|[AEIO])[^AEIO]+OS$/;
const DIMINUTIVE_OR_LOAN_PATTERN = /(?:[AEIU]K|[EI]SK|S|Z|[AE]ND|ARD|EL|E[RS]?T|OLF|OUR|RED)OS$/;
const E_BY_O = { ο: "ε", ό: "έ", Ο: "Ε", Ό: "Έ", o: "e", O: "E" };

function isEndingInO(word, entry) {
  const key = entry?.phoneticKey ?? getWordKey(word);
  if (KEYS_ENDING_IN_O.has(key) || KEYS_ENDING_IN_E.has(key)) {
    return KEYS_ENDING_IN_O.has(key);
  }
  const stressedWord = getStressedWord(word, entry).toLowerCase();
  if (OXYTONE_PATTERN.test(stressedWord)) {
    return key.endsWith("IOS");
  }
  const mayBeParoxytone = PAROXYTONE_PATTERN.test(stressedWord) || !hasStress(stressedWord);
  return (
    mayBeParoxytone && (TWO_SYLLABLE_PATTERN.test(key) || DIMINUTIVE_OR_LOAN_PATTERN.test(key))
  );
}

/**
 * Returns the vocative of a masculine `word` in -ος: -ο for short names and diminutives (Γιώργο,
 * Αλέκο, Μανωλιό), and -ε for the rest (Αλέξανδρε, Στυλιανέ). `entry` is its name entry, if any.
 */
export function getVocativeOfOs(word, entry) {
  const vowel = word.at(-2);
  return word.slice(0, -2) + (isEndingInO(word, entry) ? vowel : E_BY_O[vowel]);
}
