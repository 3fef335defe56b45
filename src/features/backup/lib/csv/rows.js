import { validateRow } from "../validateRow";
import { parseCell } from "./cells";
import { COLUMNS, findHeader, isHeaderLine } from "./header";
import { findMonthByName } from "./monthNames";
import { parseRecord, readRecord } from "./records";

const CONTENT_PATTERN = /[^\s,;|"\p{Cc}\p{Cf}]/u;
const GROUPED_YEAR_PATTERN = /^([12])[., '’](\d{3})(?:[.,]0+)?$/;

function parseRow(cells, { columnNames }, currentDate) {
  const fields = {};
  for (const column of COLUMNS) {
    const { text, error } = parseCell(column, cells[columnNames.indexOf(column)] ?? "");
    fields[column] = text;
    if (error) {
      return { name: fields.name, reason: error, field: column, value: text };
    }
  }
  // An unquoted delimiter inside a cell shifts the cells after it.
  if (CONTENT_PATTERN.test(cells.slice(columnNames.length).join(""))) {
    return { name: fields.name, reason: "extraCells" };
  }
  const month = findMonthByName(fields.month) ?? fields.month;
  const year = fields.year.replace(GROUPED_YEAR_PATTERN, "$1$2");
  return validateRow({ ...fields, month, year }, currentDate);
}

/** Yields each data row of `lines` as its `line` number with a result like that of `validateRow`. */
export function* readRows(lines, currentDate) {
  const header = findHeader(lines);
  const { delimiter } = header;

  /** Reads `line` on its own, and without its quotes if those are malformed. */
  function inspectLine(line) {
    const cells = parseRecord(line, delimiter) ?? parseRecord(line.replace(/"/g, ""), delimiter);
    const { birthday, name } = parseRow(cells, header, currentDate);
    return { name: birthday?.name ?? name, isBirthday: birthday !== undefined };
  }
  const isRecordLine = (line) => inspectLine(line).isBirthday;

  for (let index = 0; index < lines.length; index += 1) {
    const text = lines[index];
    const line = index + 1;
    if (!CONTENT_PATTERN.test(text) || isHeaderLine(text, delimiter)) {
      continue;
    }
    if (index > header.lineIndex) {
      const { cells, lineCount } = readRecord(lines, index, { delimiter, isRecordLine });
      yield cells
        ? { line, ...parseRow(cells, header, currentDate) }
        : { line, name: inspectLine(text).name, reason: "malformedQuote" };
      index += lineCount - 1;
    } else if (isRecordLine(text)) {
      // Sorting a sheet can move its header down. Any other line above the header is a title.
      yield { line, name: inspectLine(text).name, reason: "aboveHeader" };
    }
  }
}
