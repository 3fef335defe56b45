import { validateRow } from "../validateRow";
import { parseCell } from "./cells";
import { assertValidHeader, COLUMNS, findHeader, parseHeader } from "./header";
import { hasContent } from "./lines";
import { findMonthByName } from "../../../../shared/i18n/monthNames";
import { hasUnpairedQuote, parseRecord, readRecord } from "./records";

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
  if (hasContent(cells.slice(columnNames.length).join(""))) {
    return { name: fields.name, reason: "extraCells" };
  }
  const month = findMonthByName(fields.month) ?? fields.month;
  const year = fields.year.replace(GROUPED_YEAR_PATTERN, "$1$2");
  return validateRow({ ...fields, month, year }, currentDate);
}

/** Reads `line` on its own, and without its quotes if those are malformed. */
function inspectLine(line, header, currentDate) {
  const { delimiter } = header;
  const cells = parseRecord(line, delimiter) ?? parseRecord(line.replace(/"/g, ""), delimiter);
  const { birthday, name } = parseRow(cells, header, currentDate);
  return { name: birthday?.name ?? name, isBirthday: birthday !== undefined };
}

function readRow(lines, index, header, currentDate) {
  const { cells, lineCount } = readRecord(lines, index, {
    delimiter: header.delimiter,
    isRecordLine: (line) => inspectLine(line, header, currentDate).isBirthday,
  });
  const result = cells
    ? parseRow(cells, header, currentDate)
    : { name: inspectLine(lines[index], header, currentDate).name, reason: "malformedQuote" };
  return { row: { line: index + 1, ...result }, lineCount };
}

/** Yields each data row of `lines` as its `line` number with a result like that of `validateRow`. */
export function* readRows(lines, currentDate) {
  let header = findHeader(lines);
  const headerIndex = lines.indexOf(header.line);

  // Sorting a sheet can move its header down. Any other line above the header is a title.
  for (let index = 0; index < headerIndex; index += 1) {
    const title = hasContent(lines[index]) ? inspectLine(lines[index], header, currentDate) : null;
    if (title?.isBirthday) {
      yield { line: index + 1, name: title.name, reason: "aboveHeader" };
    }
  }

  for (let index = headerIndex; index < lines.length; index += 1) {
    // Two lists that were pasted together can order their columns differently.
    const nextHeader = parseHeader(lines[index]);
    if (nextHeader) {
      assertValidHeader(nextHeader);
      header = nextHeader;
    } else if (hasContent(lines[index]) || hasUnpairedQuote(lines[index])) {
      const { row, lineCount } = readRow(lines, index, header, currentDate);
      yield row;
      index += lineCount - 1;
    }
  }
}
