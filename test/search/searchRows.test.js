import { createAutomaticLink } from "../../src/features/contacts/lib/contactLinks";
import { createSearchIndex } from "../../src/features/search/lib/searchIndex";
import { listSearchRows } from "../../src/features/search/lib/searchRows";

function listResults(
  query,
  { contactLinks = [], currentDate = "2027-01-09", year = null, pageCountByType = {} } = {},
) {
  const searchIndex = createSearchIndex({ contactLinks, birthdays: [], year: 2027 });
  const period = { currentDate, year };
  return listSearchRows({
    query,
    searchIndex,
    pageCountByType,
    period,
    language: "en",
  }).flatMap(({ result }) => result ?? []);
}

function createMariaLink(contactId, displayName) {
  return createAutomaticLink(contactId, displayName, { nameDayId: "maria.dormition" });
}

test.each(["γιωργ", "yorg", "George"])("puts St George first for %s", (query) => {
  expect(listResults(query)[0].dayName.nameDay.id).toBe("giorgos.george");
});

test("puts a match of every word before a name that matches one", () => {
  expect(listResults("Μεγάλη Παρασκευή")[0].title).toBe("Good Friday");
});

test("counts a feast on the current date as the next one", () => {
  expect(listResults("Μαρία", { currentDate: "2027-08-15" })[0].date).toBe("2027-08-15");
});

test("keeps the date of 2099 when the following year is unsupported", () => {
  expect(listResults("Μαρία", { currentDate: "2099-12-31" })[0].date).toBe("2099-08-15");
});

test("dates a moved holiday as the Holidays screen does", () => {
  expect(listResults("labour day", { year: 2024 })[0].date).toBe("2024-05-07");
});

test("dates a world day by its weekday rule in the selected year", () => {
  expect(listResults("Γιορτή της Μητέρας", { year: 2028 })).toContainEqual(
    expect.objectContaining({ title: "Mother's Day", date: "2028-05-14" }),
  );
});

test("lists each feast of a contact", () => {
  const link = { ...createMariaLink("1", "Zzyzx"), extraNameDayIds: ["georgia.george"] };
  const dates = listResults("Zzyzx", { contactLinks: [link] }).map(({ date }) => date);
  expect(dates).toEqual(["2027-08-15", "2027-05-03"]);
});

test("finds the last of a thousand contacts", () => {
  const contactLinks = Array.from({ length: 1000 }, (_, index) =>
    createMariaLink(String(index), index === 999 ? "Zzyzx" : "Maria"),
  );
  expect(listResults("Zzyzx", { contactLinks }).map(({ title }) => title)).toEqual(["Zzyzx"]);
});

test("pages through more people than one chunk of the index holds", () => {
  const contactLinks = Array.from({ length: 1000 }, (_, index) =>
    createMariaLink(String(index), "Zzyzx"),
  );
  expect(listResults("Zzyzx", { contactLinks, pageCountByType: { people: 9 } })).toHaveLength(500);
});

test.each([
  ["του Αγίου Δημητρίου", "2027-10-26"],
  ["Αγίας Μαρίνας", "2027-07-17"],
  ["agiou nikolaou", "2027-12-06"],
])("finds a feast that is named in the genitive: %s", (query, expectedDate) => {
  expect(listResults(query)[0].date).toBe(expectedDate);
});

test("finds a holiday by its everyday name", () => {
  expect(listResults("Δεκαπενταύγουστος")[0].date).toBe("2027-08-15");
});

test("finds a title without its apostrophe", () => {
  expect(listResults("mothers day")[0].date).toBe("2027-05-09");
});

test.each(["15/8", "15.08", "15 Αυγούστου", "15 aug"])("lists the typed date %s", (query) => {
  expect(new Set(listResults(query).map(({ date }) => date))).toEqual(new Set(["2027-08-15"]));
});

test.each(["31/2", "8/13"])("finds nothing for the impossible date %s", (query) => {
  expect(listResults(query)).toEqual([]);
});
