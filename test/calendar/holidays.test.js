import {
  listPublicHolidays,
  listPublicHolidaysOnDate,
} from "../../src/features/calendar/lib/holidays";
// The dates in vacanza/holidays and date-holidays, as twelve MM-DD values for each year.
import holidayDatesByYear from "../fixtures/publicHolidayDatesByYear.json";

function findHoliday(id, year) {
  return listPublicHolidays(year).find((holiday) => holiday.id === id);
}

function listIdsOnDate(date) {
  return listPublicHolidaysOnDate(date).map((holiday) => holiday.id);
}

describe("listPublicHolidays", () => {
  test.each(Object.entries(holidayDatesByYear))(
    "lists the dates of %s in order",
    (year, monthDays) => {
      const expectedDates = monthDays.split(" ").map((monthDay) => `${year}-${monthDay}`);
      expect(listPublicHolidays(Number(year)).map((holiday) => holiday.date)).toEqual(
        expectedDates,
      );
    },
  );

  test("returns a holiday with its rule and both titles", () => {
    expect(findHoliday("clean-monday", 2026)).toMatchObject({
      title: "Καθαρά Δευτέρα",
      titleEn: "Clean Monday",
      rule: "easterOffset",
      offset: -48,
      isPublic: true,
      date: "2026-02-23",
    });
  });

  test.each([1900, 2099])("lists 12 holidays in the boundary year %i", (year) => {
    expect(listPublicHolidays(year)).toHaveLength(12);
  });

  test.each([1899, 2100])("rejects the year %i", (year) => {
    expect(() => listPublicHolidays(year)).toThrow(RangeError);
  });
});

describe("1 May", () => {
  test.each([
    ["Holy Saturday", 2027, true],
    ["Holy Wednesday", 2013, true],
    ["Easter Monday", 2000, true],
    ["a Sunday after Easter", 2033, true],
    ["Easter Tuesday", 2035, false],
    ["an ordinary Monday", 2028, false],
    ["an ordinary Saturday", 2010, false],
  ])("on %s (%i) has mayBeMoved %p", (_, year, expected) => {
    expect(findHoliday("labour-day", year).mayBeMoved).toBe(expected);
  });

  test("is the only holiday that may be moved", () => {
    const holidays = listPublicHolidays(2027).filter((holiday) => holiday.mayBeMoved);
    expect(holidays.map((holiday) => holiday.id)).toEqual(["labour-day"]);
  });

  test("takes the decided date in 2024, without the note", () => {
    expect(findHoliday("labour-day", 2024)).toMatchObject({
      date: "2024-05-07",
      mayBeMoved: false,
    });
  });

  test("is a working day in a year with a decided move", () => {
    expect(listIdsOnDate("2024-05-01")).toEqual([]);
  });
});

describe("longWeekendDayCount", () => {
  test.each([
    ["a Monday", "clean-monday", 2027, 3],
    ["a Friday", "new-years-day", 2027, 3],
    ["a Monday after a weekend of the previous year", "new-years-day", 2029, 3],
    ["the first holiday of the Easter weekend", "good-friday", 2027, 4],
    ["a Thursday before a Friday holiday", "christmas", 2025, 4],
    ["a Monday after a Sunday holiday", "synaxis-of-the-theotokos", 2033, 3],
    ["an Easter weekend that 1 May extends", "good-friday", 2035, 5],
    ["an Easter weekend that a decided move extends", "good-friday", 2024, 5],
  ])("counts the free days for %s", (_, id, year, expectedDayCount) => {
    expect(findHoliday(id, year).longWeekendDayCount).toBe(expectedDayCount);
  });

  test.each([
    ["a Thursday", "independence-day", 2027],
    ["a Sunday", "dormition", 2027],
    ["the first of two midweek holidays", "christmas", 2029],
    ["a later holiday of the same long weekend", "easter-monday", 2027],
    ["a Sunday holiday inside a long weekend", "christmas", 2033],
    ["the second of two holidays on one date", "labour-day", 2043],
  ])("is null for %s", (_, id, year) => {
    expect(findHoliday(id, year).longWeekendDayCount).toBeNull();
  });
});

describe("listPublicHolidaysOnDate", () => {
  test("lists both holidays that share a date", () => {
    expect(listIdsOnDate("2000-05-01")).toEqual(["easter-monday", "labour-day"]);
  });

  test("returns an array that the caller can change without affecting later calls", () => {
    listPublicHolidaysOnDate("2027-12-25").pop();
    expect(listIdsOnDate("2027-12-25")).toEqual(["christmas"]);
  });

  test("rejects a date that does not exist", () => {
    expect(() => listPublicHolidaysOnDate("2027-02-29")).toThrow(RangeError);
  });
});
