import { RejectedFileError } from "../fileText";
import { cleanText } from "./cells";
import { DELIMITERS, parseRecord } from "./records";

export const COLUMNS = ["name", "day", "month", "year", "phone"];
export const REQUIRED_COLUMNS = ["name", "day", "month"];
export const HEADER_LINE = COLUMNS.join(",");

const CANDIDATE_PATTERN = /month/i;
const MAX_CANDIDATE_COUNT = 20;

function listColumnNames(line, delimiter) {
  return (parseRecord(line, delimiter) ?? []).map((cell) => cell && cleanText(cell).toLowerCase());
}

export function isHeaderLine(line, delimiter) {
  const names = CANDIDATE_PATTERN.test(line) ? listColumnNames(line, delimiter) : [];
  return REQUIRED_COLUMNS.every((column) => names.includes(column));
}

function createColumnError(code, column) {
  const message = `Not a birthday file: header must have the column "${column}" exactly once`;
  return new RejectedFileError(code, message, { column });
}

function assertUnambiguous(columnNames) {
  // An unknown column beside a missing one can be that column under another name.
  const hasUnknownColumn = columnNames.some((name) => name !== "" && !COLUMNS.includes(name));
  for (const column of COLUMNS) {
    if (hasUnknownColumn && !columnNames.includes(column)) {
      throw createColumnError("missingColumn", column);
    }
    if (columnNames.indexOf(column) !== columnNames.lastIndexOf(column)) {
      throw createColumnError("repeatedColumn", column);
    }
  }
}

/** Returns the `lineIndex`, `delimiter` and `columnNames` of the first header among `lines`. */
export function findHeader(lines) {
  const candidates = lines.filter((line) => CANDIDATE_PATTERN.test(line));
  for (const line of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const delimiter = DELIMITERS.find((character) => isHeaderLine(line, character));
    if (delimiter) {
      const columnNames = listColumnNames(line, delimiter);
      assertUnambiguous(columnNames);
      return { lineIndex: lines.indexOf(line), delimiter, columnNames };
    }
  }
  // Latin text in UTF-16 without a BOM is valid UTF-8, with a NUL beside each letter.
  if (lines[0].includes("\0")) {
    throw new RejectedFileError("notUtf8", "line 1 has a NUL byte; save the file as CSV UTF-8");
  }
  throw new RejectedFileError("wrongHeader", `Not a birthday file: header must be ${HEADER_LINE}`);
}
