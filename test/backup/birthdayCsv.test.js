import fs from "node:fs";
import path from "node:path";

import { formatBirthdayCsv, parseBirthdayCsv } from "../../src/features/backup/lib/birthdayCsv";
import { CONTEXT, createCsvBytes, encodeText, HEADER } from "./helpers";

const ELENI = { name: "Ελένη Δήμου", day: 5, month: 3, year: 1990, phone: "6900000001" };
const ROW = "Ελένη Δήμου,5,3,1990,6900000001";
const CLEAN_TEXT = `${HEADER}\n${ROW}`;

function parseText(text) {
  return parseBirthdayCsv(encodeText(text), CONTEXT.currentDate);
}

function parseRows(...rows) {
  return parseBirthdayCsv(createCsvBytes(...rows), CONTEXT.currentDate);
}

describe("the version 1 file", () => {
  const bytes = fs.readFileSync(path.join(__dirname, "../fixtures/birthdayFileVersion1.csv"));
  const birthdays = [
    { ...ELENI, phone: "+30 690 000 0001" },
    { name: "Giorgos", day: 29, month: 2, year: null, phone: null },
    { name: 'Λάμπρου, Σοφία "Φόφη"', day: 17, month: 9, year: 1958, phone: "2100000002" },
  ];

  test("is read", () => {
    expect(parseBirthdayCsv(bytes, CONTEXT.currentDate)).toEqual({ birthdays, skippedRows: [] });
  });

  test("is written, with its BOM", () => {
    expect(formatBirthdayCsv(birthdays).split("\r\n")).toEqual(bytes.toString().split(/\r?\n/));
  });
});

test.each([
  ["a BOM", `\ufeff${CLEAN_TEXT}`],
  ["semicolons", CLEAN_TEXT.replaceAll(",", ";")],
  ["tabs", CLEAN_TEXT.replaceAll(",", "\t")],
  ["mixed line ends", `Birthdays\r${HEADER}\n${ROW}\r\n`],
  ["quoted cells", CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
  ["spaces around quotes", CLEAN_TEXT.replace(/[^,\n]+/g, ' "$&" ')],
  ["quoted lines", CLEAN_TEXT.replace(/.+/g, '"$&"')],
  ["non-breaking spaces", CLEAN_TEXT.replaceAll(",", ", ").replaceAll(" ", "\u00a0")],
  ["NUL padding", CLEAN_TEXT.replaceAll(",", "\0,")],
  ["an upper-case header", `${HEADER.toUpperCase()}\n${ROW}`],
  [
    "reordered and extra columns",
    "phone,id,month,day,name,year\n6900000001,7,3,5,Ελένη Δήμου,1990",
  ],
  ["a note of several lines", `${HEADER},note\n${ROW},"likes\n\n""tea"", not coffee"`],
  ["empty rows", `\n${HEADER}\n,,,,\n\n${ROW}\n"","",""\n`],
  ["trailing separators", `${HEADER},\n${ROW},,,`],
  ["a sep line", `sep=;\n${CLEAN_TEXT.replaceAll(",", ";")}`],
  ["a title with separators", `"Friends; 2027\nBy, name, day, month\n${CLEAN_TEXT}`],
  ["a repeated header", `${CLEAN_TEXT}\n\ufeff${HEADER}`],
  ["leading zeros and decimals", `${HEADER}\nΕλένη Δήμου,05,3.0,1990.0,6900000001.0`],
  ["Greek number formats", "name;day;month;year;phone\nΕλένη Δήμου;5,0;3,00;1.990;6900000001"],
  ["a phone as a text formula", CLEAN_TEXT.replace(ELENI.phone, '="$&"')],
  ["decomposed accents", CLEAN_TEXT.normalize("NFD")],
])("reads a file with %s like a clean one", (_description, text) => {
  expect(parseText(text)).toEqual({ birthdays: [ELENI], skippedRows: [] });
});

test.each(["March", "mar.", "Μάρτιος", "ΜΑΡΤΙΟΥ", "Μάρτη"])("reads the month name %s", (month) => {
  expect(parseRows(`Eleni,5,${month},,`).birthdays).toMatchObject([{ month: 3 }]);
});

test("reads a short row as one without year and phone", () => {
  expect(parseRows("Eleni,5,3").birthdays).toMatchObject([{ year: null, phone: null }]);
});

test("follows the column order of a second header", () => {
  const { birthdays } = parseRows("Eleni,5,3,,", "name;month;day", "Nikos;5;3");
  expect(birthdays).toMatchObject([{ month: 3 }, { month: 5 }]);
});

test.each([
  ["Eleni,31,4,,", { field: "day", reason: "notInMonth", value: "31" }],
  ["Eleni,5,Ιου,,", { field: "month", reason: "invalid", value: "Ιου" }],
  ["Eleni,5,3,90,", { field: "year", reason: "invalid", value: "90" }],
  ["Eleni,5,3,2028,", { field: "year", reason: "future" }],
  ["Eleni,5,3,1990,6.9E+09", { field: "phone", reason: "scientificNotation" }],
  ["Eleni,5,3,1990,#NAME?", { field: "phone", reason: "formulaError" }],
  ["Eleni,5,3,1990,6,9E+09", { reason: "extraCells" }],
  ["????? ?????,5,3,,", { field: "name", reason: "garbled" }],
  ["Ξ•Ξ»Ξ­Ξ½Ξ·,5,3,,", { field: "name", reason: "garbled" }],
  ['"Eleni,5,3,,', { name: "Eleni", reason: "malformedQuote" }],
])("skips only the row %s, with its line and reason", (row, expected) => {
  expect(parseRows(row, ROW)).toMatchObject({
    birthdays: [ELENI],
    skippedRows: [{ line: 2, ...expected }],
  });
});

test("keeps the rows between two stray quotes", () => {
  const result = parseText(`${HEADER},note\nAnna,1,1,,,"tea\n${ROW},\nNikos,2,2,,,coffee"`);
  expect(result).toMatchObject({
    birthdays: [ELENI, { name: "Nikos" }],
    skippedRows: [{ line: 2, reason: "malformedQuote" }],
  });
});

test("counts titles, empty lines and line breaks in cells in a line number", () => {
  const { skippedRows } = parseText(`Title\r\n\r\n${HEADER},note\r${ROW},"a\nb"\n\nNikos,32,1,,,`);
  expect(skippedRows).toMatchObject([{ line: 7 }]);
});

test("reports a birthday above the header", () => {
  const { skippedRows } = parseText(`Anna,1,1,,\n${CLEAN_TEXT}`);
  expect(skippedRows).toEqual([{ line: 1, name: "Anna", reason: "aboveHeader" }]);
});

test("skips a duplicate inside the file", () => {
  const { skippedRows } = parseRows(ROW, "ΕΛΕΝΗ ΔΗΜΟΥ,5,3,,");
  expect(skippedRows).toMatchObject([{ line: 3, reason: "duplicate" }]);
});

test("keeps an apostrophe that begins a typed name", () => {
  expect(parseRows("'Αννα,5,3,,").birthdays).toMatchObject([{ name: "'Αννα" }]);
});

test.each(["+306900000001", "00306900000001", "306900000001"])(
  "exports the phone %s as text",
  (phone) => {
    expect(formatBirthdayCsv([{ ...ELENI, phone }])).toContain(`,'${phone}\r\n`);
  },
);
