import { getNextBirthday } from "../../src/features/birthdays/lib/nextBirthday";

const ELENI = { day: 5, month: 3, year: 1990 };
const LEAP_DAY = { day: 29, month: 2, year: 1996 };

test.each([
  ["a birthday later this year", ELENI, "2027-01-09", "2027-03-05", 55, 37],
  ["a birthday today", ELENI, "2027-03-05", "2027-03-05", 0, 37],
  ["a birthday yesterday", ELENI, "2027-03-06", "2028-03-05", 365, 38],
  ["29 February in a common year", LEAP_DAY, "2027-01-09", "2027-02-28", 50, 31],
  ["29 February on 28 February of a common year", LEAP_DAY, "2027-02-28", "2027-02-28", 0, 31],
  ["29 February before a leap year", LEAP_DAY, "2027-03-01", "2028-02-29", 365, 32],
  ["29 February on 28 February of a leap year", LEAP_DAY, "2028-02-28", "2028-02-29", 1, 32],
  ["a birth today", ELENI, "1990-03-05", "1990-03-05", 0, 0],
  ["a clock that is set before the birth", ELENI, "1989-03-05", "1990-03-05", 365, 0],
])("finds %s", (_description, birthday, currentDate, date, daysLeft, age) => {
  expect(getNextBirthday(birthday, currentDate)).toEqual({ date, daysLeft, age });
});

test("counts whole days across the change to summer time", () => {
  expect(getNextBirthday({ day: 10, month: 4 }, "2027-03-10").daysLeft).toBe(31);
});

test("counts one day from 31 December to 1 January", () => {
  expect(getNextBirthday({ day: 1, month: 1 }, "2026-12-31").daysLeft).toBe(1);
});

test.each([null, undefined])("gives no age when the year is %s", (year) => {
  expect(getNextBirthday({ ...ELENI, year }, "2027-01-09").age).toBeNull();
});
