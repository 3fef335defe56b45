/** Table look-ups stand in for `String.prototype.normalize`, which is slow on Hermes. */
import accentedLetters from "./accentedLetters.json";

const COMBINING_MARKS = "\u0300-\u036f";
const ACCENTED_RANGES = "À-țΆ-ΐΪ-ΰϊ-ώἀ-ῼ";
const ACCENT_PATTERN = new RegExp(`[${COMBINING_MARKS}${ACCENTED_RANGES}]`, "g");
const ACCENT_OR_FINAL_SIGMA_PATTERN = new RegExp(`[${COMBINING_MARKS}${ACCENTED_RANGES}ς]`, "g");

const BASE_LETTERS = new Map([["ς", "σ"]]);
for (const [baseLetter, letters] of Object.entries(accentedLetters)) {
  for (const letter of letters) {
    BASE_LETTERS.set(letter, baseLetter);
    BASE_LETTERS.set(letter.toUpperCase(), baseLetter.toUpperCase());
  }
}

function getBaseLetter(character) {
  return BASE_LETTERS.get(character) ?? (isCombiningMark(character) ? "" : character);
}

function isCombiningMark(character) {
  return character >= "\u0300" && character <= "\u036f";
}

/** Removes composed and decomposed accents, and keeps the case. */
export function removeAccents(text) {
  return text.replace(ACCENT_PATTERN, getBaseLetter);
}

/** Returns `text` in lower case, without accents, and with «σ» for the final sigma. */
export function normalizeText(text) {
  return text.toLowerCase().replace(ACCENT_OR_FINAL_SIGMA_PATTERN, getBaseLetter);
}
