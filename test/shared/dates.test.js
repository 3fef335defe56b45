import {
  addDays,
  countDaysBetween,
  getAnniversaryDate,
  getDaysInMonth,
  getWeekday,
  listDates,
  SUNDAY,
} from "../../src/shared/lib/dates";

test("adds days across the end of a year", () => {
  expect(addDays("2026-12-31", 1)).toBe("2027-01-01");
});

test("subtracts days across a leap day", () => {
  expect(addDays("2028-03-01", -1)).toBe("2028-02-29");
});

test("counts whole days across clock changes", () => {
  expect(countDaysBetween("2027-03-01", "2027-05-01")).toBe(61);
});

test("returns the weekday of a date", () => {
  expect(getWeekday("2027-01-17")).toBe(SUNDAY);
});

test("treats 1900 as a common year", () => {
  expect(getDaysInMonth(1900, 2)).toBe(28);
});

test.each([
  [2027, "2027-02-28"],
  [2028, "2028-02-29"],
])("keeps 29 February of %i on %s", (year, expectedDate) => {
  expect(getAnniversaryDate(year, 2, 29)).toBe(expectedDate);
});

test("lists consecutive dates", () => {
  expect(listDates("2027-01-31", 2)).toEqual(["2027-01-31", "2027-02-01"]);
});
