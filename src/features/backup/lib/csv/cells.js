/**
 * Conversion between a field and its cell. An apostrophe marks literal text: a spreadsheet does
 * not evaluate it, and the import neither cleans nor refuses it.
 */

const FORMULA = `['"\\s]*[=+\\-@＝＋－＠]`;
const FORMULA_PATTERN = new RegExp(`^${FORMULA}`);
// A spreadsheet that expects another delimiter starts a new cell inside the text.
const INNER_FORMULA_PATTERN = new RegExp(`([;\\t\\r\\n])(?=${FORMULA})`, "g");
const MARKED_INNER_FORMULA_PATTERN = new RegExp(`([;\\t\\n])'(?=${FORMULA})`, "g");

const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const NON_BREAKING_SPACE_PATTERN = /[\u00a0\u2007\u202f]/g;
const INVISIBLE_PADDING_PATTERN = /[\0\x1a\u200b\u2060\ufeff]/g;
const DECIMAL_PHONE_PATTERN = /^(\d{7,})[.,]0+$/;
// A spreadsheet drops a leading zero, and rounds a number of 12 digits.
const LOSSY_NUMBER_PATTERN = /^(0\d+|\d{12,})$/;

const FORMULA_ERROR_PATTERN = /^#(N\/A|Δ\/Υ|[A-ZΆ-Ω/0.]+[!?]|#{2,})$/;
const SCIENTIFIC_NOTATION_PATTERN = /^[+-]?\d([.,]\d+)?E[+-]?\d+$/i;
// What a save in another encoding leaves of Greek: controls, U+FFFD, "?????", «Î•Î»» or «Ξ•Ξ»».
const GARBLED_PATTERN =
  /[\x01-\x08\x0e-\x1f\ufffd]|\?{4}|^\?\?[? ]*$|([ÎÏΞΟ][\u0080-\u009f¡-¿–-™]){2}/;

export function cleanText(cell) {
  return cell
    .replace(INVISIBLE_PADDING_PATTERN, "")
    .replace(NON_BREAKING_SPACE_PATTERN, " ")
    .trim()
    .replace(TEXT_FORMULA_PATTERN, "$1");
}

function findCellError(column, text) {
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return "formulaError";
  }
  if (GARBLED_PATTERN.test(text)) {
    return "garbled";
  }
  return column === "phone" && SCIENTIFIC_NOTATION_PATTERN.test(text) ? "scientificNotation" : null;
}

function parseUnmarkedCell(column, cell) {
  const text = cleanText(cell);
  return {
    text: column === "phone" ? text.replace(DECIMAL_PHONE_PATTERN, "$1") : text,
    error: findCellError(column, text),
  };
}

/** The apostrophe of a name such as «'Αννα» is part of the name. */
function hasMarker(column, cell) {
  return (
    cell.startsWith("'") && (column !== "name" || needsMarker(column, cell.replace(/^'+/, "")))
  );
}

function needsMarker(column, text) {
  const parsedCell = parseUnmarkedCell(column, text);
  return (
    FORMULA_PATTERN.test(text) ||
    LOSSY_NUMBER_PATTERN.test(text) ||
    parsedCell.text !== text ||
    parsedCell.error !== null
  );
}

export function formatCell(column, value) {
  const text = String(value ?? "");
  const marker = needsMarker(column, text) || hasMarker(column, text) ? "'" : "";
  return marker + text.replace(INNER_FORMULA_PATTERN, "$1'");
}

/** Returns the `text` of `cell`, and an `error` code if a spreadsheet destroyed its value. */
export function parseCell(column, cell) {
  const text = cell.trim().replace(MARKED_INNER_FORMULA_PATTERN, "$1");
  return hasMarker(column, text)
    ? { text: text.slice(1), error: null }
    : parseUnmarkedCell(column, text);
}
