import { expandContraction } from "./abbreviations";

// A name stands near the start, so a note pasted into the name field costs no more than a name.
const MAX_TEXT_LENGTH = 100;

// Latin, Greek and Cyrillic letters, their accents, and the symbols that are typed as letters.
const LETTER = "[A-Za-zÀ-ÖØ-öø-ț\u0300-\u036fΆΈ-џ\u1f00-\u1fbc\u1fc2-\u1ffc\u00b5\u2126∆∏∑]";
const UPPER_CASE_LETTER = "[A-ZΆ-ΏΑ-Ϋ]";
const LOWER_CASE_LETTER = "[a-zΐά-ώ\u0300-\u036f]";

// "Giorgos" in "GiorgosP".
const CAMEL_CASE_PART = `${UPPER_CASE_LETTER}?${LOWER_CASE_LETTER}{3,}(?=${UPPER_CASE_LETTER})`;
// A digit is a letter before a letter ("Ale3is"). "Maria's" keeps its ending, so it is no name.
const WORD = `[03489]?${LETTER}+(?:[013489@]${LETTER}+)*(?:['’][sS]\\b)?`;
const WORD_PATTERN = new RegExp(`${CAMEL_CASE_PART}|${WORD}`, "g");

const CONTRACTION_MARK_PATTERN = /[/\\.]\S\S|\/ /;
const CONTRACTION_PATTERN = new RegExp(`(${LETTER}{2,})(?:[/\\\\.]|/ )(${LETTER}{2,})`, "g");

/** Returns the words of a contact's name as typed, without emoji, punctuation and numbers. */
export function splitIntoWords(text) {
  const boundedText = text.slice(0, MAX_TEXT_LENGTH);
  const expandedText = CONTRACTION_MARK_PATTERN.test(boundedText)
    ? boundedText.replace(
        CONTRACTION_PATTERN,
        (typed, start, end) => expandContraction(start, end) ?? typed,
      )
    : boundedText;
  return expandedText.match(WORD_PATTERN) ?? [];
}
