import { getRuleDate } from "../../src/features/calendar/lib/dateRules";
import { getWeekday, SUNDAY } from "../../src/shared/lib/dates";

const SUPPORTED_YEARS = Array.from({ length: 200 }, (_, index) => 1900 + index);

function getSpecialDate(specialKey, year) {
  return getRuleDate({ rule: "special", specialKey }, year);
}

describe("fixed", () => {
  test("returns the month and day in the given year", () => {
    expect(getRuleDate({ rule: "fixed", month: 1, day: 7 }, 2027)).toBe("2027-01-07");
  });

  test.each([
    [2028, "2028-02-29"],
    [2027, "2027-02-28"],
    [2000, "2000-02-29"],
    [1900, "1900-02-28"],
  ])("keeps 29 February on the last day of February in %i", (year, expectedDate) => {
    expect(getRuleDate({ rule: "fixed", month: 2, day: 29 }, year)).toBe(expectedDate);
  });
});

describe("easterOffset", () => {
  test.each([
    [-48, 2026, "2026-02-23"],
    [-48, 2028, "2028-02-28"],
    [0, 2025, "2025-04-20"],
    [56, 2027, "2027-06-27"],
  ])("counts %i days from Easter %i", (offset, year, expectedDate) => {
    expect(getRuleDate({ rule: "easterOffset", offset }, year)).toBe(expectedDate);
  });
});

describe("St George and St Mark", () => {
  describe.each([
    ["20 April", 2025, "2025-04-23", "2025-04-25"],
    ["22 April", 1900, "1900-04-23", "1900-04-25"],
    ["23 April", 2006, "2006-04-24", "2006-04-25"],
    ["24 April", 2022, "2022-04-25", "2022-04-26"],
    ["2 May", 2027, "2027-05-03", "2027-05-04"],
    ["5 May", 2024, "2024-05-06", "2024-05-07"],
  ])("when Easter is on %s", (_, year, expectedGeorgeDate, expectedMarkDate) => {
    test(`St George is on ${expectedGeorgeDate}`, () => {
      expect(getSpecialDate("george", year)).toBe(expectedGeorgeDate);
    });

    test(`St Mark is on ${expectedMarkDate}`, () => {
      expect(getSpecialDate("mark", year)).toBe(expectedMarkDate);
    });
  });
});

describe("Sunday feasts", () => {
  test.each([
    ["chloe", "02-13", "02-19"],
    ["forefathers", "12-11", "12-17"],
    ["sunday_before_christmas", "12-18", "12-24"],
  ])("%s is the Sunday from %s to %s in every year", (specialKey, firstDay, lastDay) => {
    const failingYears = SUPPORTED_YEARS.filter((year) => {
      const date = getSpecialDate(specialKey, year);
      const isInRange = date >= `${year}-${firstDay}` && date <= `${year}-${lastDay}`;
      return !isInRange || getWeekday(date) !== SUNDAY;
    });
    expect(failingYears).toEqual([]);
  });

  test.each([
    [2027, "2027-12-26"],
    [2024, "2024-12-29"],
    [2023, "2023-12-31"],
    [2099, "2099-12-27"],
  ])("finds the Sunday after Christmas %i", (year, expectedDate) => {
    expect(getSpecialDate("sunday_after_christmas", year)).toBe(expectedDate);
  });

  test("keeps the Sunday after Christmas on 26 December when Christmas is a Sunday", () => {
    expect(getSpecialDate("sunday_after_christmas", 2022)).toBe("2022-12-26");
  });
});

describe("weekday rules", () => {
  test.each([
    [1, 2022, "2022-05-01"],
    [2, 2022, "2022-05-08"],
    [2, 2028, "2028-05-14"],
  ])("finds Sunday number %i of May %i", (ordinal, year, expectedDate) => {
    const record = { rule: "nthWeekday", month: 5, weekday: SUNDAY, ordinal };
    expect(getRuleDate(record, year)).toBe(expectedDate);
  });

  test.each([
    [1, 2027, "2027-01-31"],
    [1, 2026, "2026-01-25"],
    [2, 2032, "2032-02-29"],
  ])("finds the last Sunday of month %i in %i", (month, year, expectedDate) => {
    expect(getRuleDate({ rule: "lastWeekday", month, weekday: SUNDAY }, year)).toBe(expectedDate);
  });
});

describe("invalid input", () => {
  test.each([1899, 2100, 2027.5])("rejects the year %p for a rule without Easter", (year) => {
    expect(() => getRuleDate({ rule: "fixed", month: 1, day: 7 }, year)).toThrow(RangeError);
  });

  test("names an unknown rule", () => {
    expect(() => getRuleDate({ rule: "lunar" }, 2027)).toThrow('received "lunar"');
  });

  test("names an unknown specialKey", () => {
    expect(() => getSpecialDate("elizabeth", 2027)).toThrow('received "elizabeth"');
  });
});
