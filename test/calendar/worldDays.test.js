import { listWorldDays, listWorldDaysOnDate } from "../../src/features/calendar/lib/worldDays";
import { getDayOfMonth, getMonth } from "../../src/shared/lib/dates";

function listTitlesOnDate(date) {
  return listWorldDaysOnDate(date).map((worldDay) => worldDay.titleEn);
}

test("has at least 100 world days", () => {
  expect(listWorldDays(2027).length).toBeGreaterThanOrEqual(100);
});

test("gives each world day a unique id", () => {
  const ids = listWorldDays(2027).map((worldDay) => worldDay.id);
  expect(ids).toEqual([...new Set(ids)]);
});

test("titles each world day in Greek and in English", () => {
  for (const { title, titleEn } of listWorldDays(2027)) {
    expect(title).toMatch(/^\p{Script=Greek}/u);
    expect(titleEn).toMatch(/^[A-Z][A-Za-z' -]+$/);
  }
});

test("stores only months and days that exist", () => {
  const fixedDays = listWorldDays(2028).filter((worldDay) => worldDay.rule === "fixed");
  for (const { date, month, day } of fixedDays) {
    expect([getMonth(date), getDayOfMonth(date)]).toEqual([month, day]);
  }
});

test.each([1900, 2027, 2099])("sorts the world days of %i by date", (year) => {
  const dates = listWorldDays(year).map((worldDay) => worldDay.date);
  expect(dates).toEqual([...dates].sort());
});

test.each(["2025-05-11", "2027-05-09", "2028-05-14"])(
  "keeps Mother's Day on the second Sunday of May, %s",
  (date) => {
    expect(listTitlesOnDate(date)).toContain("Mother's Day");
  },
);

test.each(["2025-06-15", "2026-06-21", "2027-06-20"])(
  "keeps Father's Day on the third Sunday of June, %s",
  (date) => {
    expect(listTitlesOnDate(date)).toContain("Father's Day");
  },
);

test("keeps World Leprosy Day on the last Sunday of January", () => {
  expect(listTitlesOnDate("2027-01-31")).toEqual(["World Leprosy Day"]);
});

test("lists every world day that shares a date", () => {
  expect(listTitlesOnDate("2027-09-21")).toEqual([
    "International Day of Peace",
    "World Alzheimer's Day",
  ]);
});

test("returns an empty list for a date without a world day", () => {
  expect(listWorldDaysOnDate("2027-01-02")).toEqual([]);
});

test.each([1899, 2100])("rejects the year %i", (year) => {
  expect(() => listWorldDays(year)).toThrow(RangeError);
});
