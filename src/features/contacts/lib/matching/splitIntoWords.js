import { expandContraction } from "./contractions";

// A name stands near the start, so a note pasted into the name field costs no more than a name.
const MAX_TEXT_LENGTH = 100;

const UPPER_CASE = "A-ZΆΈ-ΏΑ-Ϋ";
const LOWER_CASE = "a-zΐά-ώ\u0300-\u036f";
// Accented Latin, Cyrillic and polytonic letters, and the symbols that are typed as Greek letters.
const OTHER_LETTERS = "À-ÖØ-öø-ț\u03d0-\u045f\u1f00-\u1fbc\u1fc2-\u1ffc\u00b5\u2126∆∏∑";
const LETTER = `[${UPPER_CASE}${LOWER_CASE}${OTHER_LETTERS}]`;

// A plain word ends at the next capital, which takes "Giorgos" out of "GiorgosP".
const PLAIN_WORD = `[${UPPER_CASE}]?[${LOWER_CASE}]{3,}(?![${LOWER_CASE}${OTHER_LETTERS}0-9@'’])`;
// A digit before a letter is a letter ("Ale3is"). "Maria's" keeps its ending, so it is no name.
const ANY_WORD = `[03489]?${LETTER}+(?:[013489@]${LETTER}+)*(?:['’][sS]\\b)?`;
const WORD_PATTERN = new RegExp(`${PLAIN_WORD}|${ANY_WORD}`, "g");

const CONTRACTION_MARK_PATTERN = /[/\\.]/;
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
