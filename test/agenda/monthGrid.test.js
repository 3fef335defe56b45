import {
  getMonthRange,
  getOffsetMonthStart,
  splitIntoWeeks,
} from "../../src/features/agenda/lib/monthGrid";
import { getDayOfMonth, listDates } from "../../src/shared/lib/dates";

function listDayNumberRows(date) {
  const { startDate, dayCount } = getMonthRange(date);
  const days = listDates(startDate, dayCount).map((dayDate) => ({ date: dayDate }));
  return splitIntoWeeks(days).map((week) => week.map((day) => day && getDayOfMonth(day.date)));
}

test("puts a month that starts on Sunday in the last column", () => {
  expect(listDayNumberRows("2027-08-15")[0]).toEqual([null, null, null, null, null, null, 1]);
});

test("pads the last week", () => {
  expect(listDayNumberRows("2028-02-01").at(-1)).toEqual([28, 29, null, null, null, null, null]);
});

test("has four rows for a common February that starts on Monday", () => {
  expect(listDayNumberRows("2027-02-10")).toHaveLength(4);
});

test.each([
  ["2027-01-31", 1, "2027-02-01"],
  ["2027-12-15", 1, "2028-01-01"],
  ["2027-01-15", -1, "2026-12-01"],
  ["1900-01-15", -1, null],
  ["2099-12-15", 1, null],
])("offsets %s by %i months to %s", (date, monthCount, expectedDate) => {
  expect(getOffsetMonthStart(date, monthCount)).toBe(expectedDate);
});
