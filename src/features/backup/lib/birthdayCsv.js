import Papa from "papaparse";

import { BirthdayLimitError, MAX_BIRTHDAY_COUNT } from "../../birthdays/lib/birthdayStorage";
import { getDuplicateKey } from "../../birthdays/lib/duplicateKey";
import { formatCell } from "./csv/cells";
import { COLUMNS } from "./csv/header";
import { splitLines } from "./csv/lines";
import { readRows } from "./csv/rows";
import { decodeFile } from "./fileText";

const BOM = "\ufeff";
const LINE_END = "\r\n";

/**
 * Returns the valid, new `birthdays` of the file, and its `skippedRows` as
 * `{ line, name, reason, field?, value? }`. Throws `RejectedFileError` or `BirthdayLimitError`.
 */
export function parseBirthdayCsv(bytes, currentDate, existingBirthdays = []) {
  const lines = splitLines(decodeFile(bytes));
  const existingKeys = new Set(existingBirthdays.map(getDuplicateKey));
  const birthdayByKey = new Map();
  const skippedRows = [];
  for (const row of readRows(lines, currentDate)) {
    const { line, birthday } = row;
    const key = birthday && getDuplicateKey(birthday);
    if (!birthday) {
      skippedRows.push(row);
    } else if (existingKeys.has(key) || birthdayByKey.has(key)) {
      const reason = existingKeys.has(key) ? "alreadyStored" : "duplicate";
      skippedRows.push({ line, name: birthday.name, reason });
    } else if (existingBirthdays.length + birthdayByKey.size < MAX_BIRTHDAY_COUNT) {
      birthdayByKey.set(key, birthday);
    } else {
      throw new BirthdayLimitError();
    }
  }
  return { birthdays: [...birthdayByKey.values()], skippedRows };
}

/** The text starts with a BOM, without which Excel garbles Greek. */
export function formatBirthdayCsv(birthdays) {
  const rows = birthdays.map((birthday) =>
    COLUMNS.map((column) => formatCell(column, birthday[column])),
  );
  const options = { newline: LINE_END, quotes: (cell) => /[;\t]/.test(cell) };
  return BOM + Papa.unparse([COLUMNS, ...rows], options) + LINE_END;
}
