import { getEasterDate } from "../../src/features/calendar/lib/easter";
// The dates on which python-dateutil and ncal agree, as ten MM-DD values for each decade.
import easterDatesByDecade from "../fixtures/easterDatesByDecade.json";

test("returns the published date of Orthodox Easter in every year from 1900 to 2099", () => {
  const expectedDates = Object.entries(easterDatesByDecade).flatMap(([decade, monthDays]) =>
    monthDays.split(" ").map((monthDay, index) => `${Number(decade) + index}-${monthDay}`),
  );
  const dates = Array.from({ length: 200 }, (_, index) => getEasterDate(1900 + index));
  expect(dates).toEqual(expectedDates);
});

test.each([1899, 2100, 2027.5, NaN, Infinity, "2027", null, undefined])(
  "rejects the year %p",
  (year) => {
    expect(() => getEasterDate(year)).toThrow(RangeError);
  },
);

test("names the supported range and the received year in the error", () => {
  expect(() => getEasterDate(2100)).toThrow(
    "year must be an integer between 1900 and 2099, received 2100",
  );
});
