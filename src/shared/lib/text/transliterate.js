import latinSpellings from "./latinSpellings.json";
import { normalizeText } from "./normalizeText";

const GREEK_LETTER_PATTERN = /[Ά-ώ\u1f00-\u1ffc]/;
const GREEK_WORD_PATTERN = /[Ά-ώ\u1f00-\u1ffc][Ά-ώ\u1f00-\u1ffc\u0300-\u036f]*/g;
// A diaeresis on «υ», or an accent on the vowel before it, splits a digraph: Μωϋσής.
const LONE_UPSILON_PATTERN = /([άέό\u0301])υ|[ϋΰ]|υ\u0308/g;
const GRAPHEME_PATTERN = /[αε]υφ|ευβ|[αεο]υ|νγκ|γ[γκχ]|μπ|ντ|[α-ω]/g;
const VOICELESS_LETTERS = "θκξπστφχψ";

export function hasGreekLetters(text) {
  return GREEK_LETTER_PATTERN.test(text);
}

function getLatinSpelling(grapheme, offset, word) {
  if (grapheme.length === 1) {
    return latinSpellings.letters[grapheme];
  }
  if (offset === 0 && grapheme in latinSpellings.atWordStart) {
    return latinSpellings.atWordStart[grapheme];
  }
  const nextLetter = word[offset + grapheme.length];
  if (grapheme in latinSpellings.beforeVoicelessSound && VOICELESS_LETTERS.includes(nextLetter)) {
    return latinSpellings.beforeVoicelessSound[grapheme];
  }
  return latinSpellings.letters[grapheme];
}

function transliterateWord(word) {
  const lowerCaseWord = word.toLowerCase();
  const letters = normalizeText(lowerCaseWord.replace(LONE_UPSILON_PATTERN, "$1y"));
  const latinWord = letters.replace(GRAPHEME_PATTERN, getLatinSpelling);
  if (word[0] === lowerCaseWord[0]) {
    return latinWord;
  }
  const isAllCapitals = word.length > 1 && word === word.toUpperCase();
  return isAllCapitals ? latinWord.toUpperCase() : latinWord[0].toUpperCase() + latinWord.slice(1);
}

/** Spells the Greek words of `text` in Latin letters, as their bearers do: «Ντίνα» is "Dina". */
export function transliterateToLatin(text) {
  return text.replace(GREEK_WORD_PATTERN, transliterateWord);
}
