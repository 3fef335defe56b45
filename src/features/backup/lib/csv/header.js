import { RejectedFileError } from "../fileText";
import { cleanText } from "./cells";
import { DELIMITERS, parseRecord } from "./records";

export const COLUMNS = ["name", "day", "month", "year", "phone"];
export const REQUIRED_COLUMNS = ["name", "day", "month"];
export const HEADER_LINE = COLUMNS.join(",");

// Excel can append a delimiter for each of its 16,384 columns.
const MAX_HEADER_LENGTH = 20_000;
const MAX_CANDIDATE_COUNT = 20;

/** A cheap test, which spares most lines a parse with every delimiter. */
function isCandidate(line) {
  return line.length <= MAX_HEADER_LENGTH && /month|year/i.test(line);
}

function countKnownColumns({ columnNames }) {
  return COLUMNS.filter((column) => columnNames.includes(column)).length;
}

/** Returns `{ line, delimiter, columnNames }`, or undefined if `line` is not a header. */
export function parseHeader(line) {
  if (!isCandidate(line)) {
    return undefined;
  }
  return DELIMITERS.map((delimiter) => {
    const cells = parseRecord(line, delimiter) ?? [];
    return { line, delimiter, columnNames: cells.map((cell) => cleanText(cell).toLowerCase()) };
  }).find((header) => countKnownColumns(header) >= REQUIRED_COLUMNS.length);
}

function createColumnError(code, column) {
  const message = `Not a birthday file: header must have the column "${column}" exactly once`;
  return new RejectedFileError(code, message, { column });
}

export function assertValidHeader({ columnNames }) {
  // An unknown column beside a missing one can be that column under another name.
  const hasUnknownColumn = columnNames.some((name) => name !== "" && !COLUMNS.includes(name));
  for (const column of COLUMNS) {
    if (!columnNames.includes(column) && (hasUnknownColumn || REQUIRED_COLUMNS.includes(column))) {
      throw createColumnError("missingColumn", column);
    }
    if (columnNames.indexOf(column) !== columnNames.lastIndexOf(column)) {
      throw createColumnError("repeatedColumn", column);
    }
  }
}

/** Returns the first header with the most known columns, since a title can name some too. */
export function findHeader(lines) {
  const candidates = lines.filter(isCandidate).slice(0, MAX_CANDIDATE_COUNT);
  const headers = candidates.map(parseHeader).filter(Boolean);
  if (headers.length > 0) {
    return headers.reduce((bestHeader, header) =>
      countKnownColumns(header) > countKnownColumns(bestHeader) ? header : bestHeader,
    );
  }
  // Latin text in UTF-16 without a BOM is valid UTF-8, with a NUL beside each letter.
  if (lines[0].includes("\0")) {
    throw new RejectedFileError("notUtf8", "line 1 has a NUL byte; save the file as CSV UTF-8");
  }
  throw new RejectedFileError("wrongHeader", `Not a birthday file: header must be ${HEADER_LINE}`);
}
