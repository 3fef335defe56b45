import latinSpellings from "./latinSpellings.json";
import { normalizeText } from "./normalizeText";

const GREEK_LETTER_PATTERN = /[Ά-ώἀ-ῼ]/;
const GREEK_WORD_PATTERN = /[Ά-ώἀ-ῼ][\u0300-\u036fΆ-ώἀ-ῼ]*/g;
// A diaeresis on «υ», or an accent on the vowel before it, splits a digraph.
const GRAPHEME_PATTERN = /[αε][υύ]φ|ε[υύ]β|[αεο][υύ](?!\u0308)|γ[γκχ]|μπ|ντ|./gi;
const VOICELESS_START_PATTERN = /^([θκξπστφχψ]|$)/;

function getLatinSpelling(grapheme, offset, word) {
  const letters = normalizeText(grapheme);
  if (offset === 0 && letters in latinSpellings.atWordStart) {
    return latinSpellings.atWordStart[letters];
  }
  if (
    letters in latinSpellings.beforeVoicelessSound &&
    VOICELESS_START_PATTERN.test(normalizeText(word.slice(offset + grapheme.length)))
  ) {
    return latinSpellings.beforeVoicelessSound[letters];
  }
  return latinSpellings.letters[letters] ?? letters;
}

function transliterateWord(word) {
  const latinWord = word.replace(GRAPHEME_PATTERN, getLatinSpelling);
  if (word[0] === word[0].toLowerCase()) {
    return latinWord;
  }
  const isAllCapitals = word.length > 1 && word === word.toUpperCase();
  return isAllCapitals ? latinWord.toUpperCase() : latinWord[0].toUpperCase() + latinWord.slice(1);
}

/** Spells the Greek words of `text` in Latin letters, as their bearers do: «Ντίνα» is "Dina". */
export function transliterateToLatin(text) {
  return text.replace(GREEK_WORD_PATTERN, transliterateWord);
}

export function hasGreekLetters(text) {
  return GREEK_LETTER_PATTERN.test(text);
}
