import { createTextIndex } from "../../../src/shared/lib/text/textIndex";

const NAMES = [
  "Γιώργος Π.",
  "Giorgos Lekkas",
  "Αθηνά",
  "Ειρήνη ❤️",
  "Xrhstos",
  "Олег",
  "Taxi 18300",
];
const filterNames = createTextIndex(NAMES, (name) => name).findItems;

test.each(["giorg", "γιωργ", "ΓΙΏΡ", "yorg", "giwr"])("%s finds both alphabets", (query) => {
  expect(filterNames(query)).toEqual(["Γιώργος Π.", "Giorgos Lekkas"]);
});

test.each([
  ["athina", "Αθηνά"],
  ["eirini", "Ειρήνη ❤️"],
  ["χρηστος", "Xrhstos"],
  ["олег", "Олег"],
  ["18300", "Taxi 18300"],
])("keeps the item at every keystroke of %s", (text, expected) => {
  const queries = [...text].map((_, index) => text.slice(0, index + 1));
  expect(queries.filter((query) => !filterNames(query).includes(expected))).toEqual([]);
});

test("needs every query word, in any order", () => {
  expect(filterNames("λεκ gi")).toEqual(["Giorgos Lekkas"]);
});

test("does not look inside a word", () => {
  expect(filterNames("orgos")).toEqual([]);
});

test("returns every item for a blank query", () => {
  expect(filterNames("  ")).toEqual(NAMES);
});

test("looks for an emoji as it is", () => {
  expect(filterNames("❤️")).toEqual(["Ειρήνη ❤️"]);
});

test("reads regular-expression symbols as text", () => {
  expect(filterNames(".*([\\")).toEqual([]);
});

test("reads no text before the first query", () => {
  const getText = jest.fn((name) => name);
  createTextIndex(NAMES, getText).findItems("");
  expect(getText).not.toHaveBeenCalled();
});

test("reads each text once", () => {
  const getText = jest.fn((name) => name);
  const { findItems } = createTextIndex(NAMES, getText);
  ["g", "gi", "gio"].forEach((query) => findItems(query));
  expect(getText).toHaveBeenCalledTimes(NAMES.length);
});
