import Papa from "papaparse";

export const DELIMITERS = [",", ";", "\t", "|"];

// Papa takes a quote after a space as text. The pattern spans the quoted cell, to skip its content.
const PADDED_CELL_PATTERNS = new Map(
  DELIMITERS.map((delimiter) => [
    delimiter,
    new RegExp(`(^|[${delimiter}])[^\\S${delimiter}]*((?:"[^"]*")+)`, "g"),
  ]),
);

function parseQuotedRecord(text, delimiter) {
  const unpaddedText = text.replace(PADDED_CELL_PATTERNS.get(delimiter), "$1$2");
  // Papa accepts spaces after the last closing quote only before a line end.
  const { data, errors } = Papa.parse(`${unpaddedText}\n`, { delimiter, newline: "\n" });
  const records = data.slice(0, -1);
  return errors.length === 0 && records.length === 1 ? records[0] : null;
}

/** Returns the cells of the one record in `text`, or null if its quotes are malformed. */
export function parseRecord(text, delimiter) {
  if (!text.includes('"')) {
    return text.split(delimiter);
  }
  const cells = parseQuotedRecord(text, delimiter);
  // A spreadsheet that expected another delimiter saves the whole record as one quoted cell.
  return cells?.length === 1 ? parseQuotedRecord(cells[0], delimiter) : cells;
}

export function hasUnpairedQuote(line) {
  return line.split('"').length % 2 === 0;
}

/** Returns the lines from `startIndex` to the one that closes its open quote, or none. */
function listQuotedLines(lines, startIndex) {
  if (hasUnpairedQuote(lines[startIndex])) {
    for (let index = startIndex + 1; index < lines.length; index += 1) {
      if (hasUnpairedQuote(lines[index])) {
        return lines.slice(startIndex, index + 1);
      }
    }
  }
  return [];
}

/** Two stray quotes pair up like those of one cell, and would hide the records between them. */
function hasSeveralRecords(quotedLines, isRecordLine) {
  const recordLines = quotedLines.filter(isRecordLine);
  const isInsideCell = (line) => !line.replace(/""/g, "").includes('"');
  return recordLines.length > 1 || recordLines.some(isInsideCell);
}

/**
 * Returns the `cells` and `lineCount` of the record at `startIndex`. A malformed quote gives null
 * `cells` and costs one line. `isRecordLine` tells whether a line is a whole record on its own.
 */
export function readRecord(lines, startIndex, { delimiter, isRecordLine }) {
  const singleLineCells = parseRecord(lines[startIndex], delimiter);
  const quotedLines = singleLineCells ? [] : listQuotedLines(lines, startIndex);
  if (quotedLines.length === 0 || hasSeveralRecords(quotedLines, isRecordLine)) {
    return { cells: singleLineCells, lineCount: 1 };
  }
  const cells = parseRecord(quotedLines.join("\n"), delimiter);
  return { cells, lineCount: cells ? quotedLines.length : 1 };
}
