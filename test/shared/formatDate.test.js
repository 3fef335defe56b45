import {
  formatMonth,
  formatRelativeDate,
  formatWeekdayDate,
} from "../../src/shared/i18n/formatDate";

test("puts a Greek month in the genitive after a day number", () => {
  expect(formatWeekdayDate("2027-01-07", "el")).toBe("Πέμπτη 7 Ιανουαρίου");
});

test("keeps a Greek month on its own in the nominative", () => {
  expect(formatMonth("2027-01-07", "el")).toBe("Ιανουάριος");
});

test.each([
  ["2027-01-04", "3 days ago"],
  ["2027-01-06", "yesterday"],
  ["2027-01-07", "today"],
  ["2027-01-08", "tomorrow"],
  ["2027-01-12", "in 5 days"],
])("describes %s, seen from 7 January, as %s", (date, expectedText) => {
  expect(formatRelativeDate(date, "2027-01-07", "en")).toBe(expectedText);
});
