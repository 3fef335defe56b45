import {
  findNextFullMoon,
  getMoonPhase,
  getMoonPhaseName,
  getMoonTimes,
} from "../../src/features/astronomy/lib/moon";
import { getMoonDetails } from "../../src/features/astronomy/lib/moonDetails";
import { listDates } from "../../src/shared/lib/dates";
import { createDay } from "./days";

test("has no moonrise on the day that it skips", () => {
  expect(getMoonTimes(createDay("2027-01-28"))).toMatchObject({
    moonrise: null,
    moonset: expect.any(Date),
  });
});

test.each([
  ["2027-01-15T20:35:00Z", 0.25],
  ["2027-01-22T12:17:00Z", 0.5],
  ["2027-01-29T10:56:00Z", 0.75],
])("has at %s the phase %d", (timestamp, expectedPhase) => {
  expect(getMoonPhase(new Date(timestamp)).phase).toBeCloseTo(expectedPhase, 4);
});

test.each([
  ["2027-01-07", "newMoon"],
  ["2027-01-08", "waxingCrescent"],
  ["2027-01-15", "firstQuarter"],
  ["2027-01-21", "waxingGibbous"],
  ["2027-01-22", "fullMoon"],
  ["2027-01-23", "waningGibbous"],
  ["2027-01-29", "lastQuarter"],
  ["2027-02-05", "waningCrescent"],
])("names the phase of %s %s", (date, expectedName) => {
  expect(getMoonPhaseName(createDay(date))).toBe(expectedName);
});

test.each([
  ["2027-01-22T12:10:00Z", "2027-01-22"],
  ["2027-01-22T12:25:00Z", "2027-02-20"],
])("finds the full moon after %s on %s", (timestamp, expectedDate) => {
  expect(findNextFullMoon(new Date(timestamp)).toISOString()).toContain(expectedDate);
});

test("dates the full moon in the local time zone", () => {
  expect(getMoonDetails(createDay("2027-02-01")).fullMoonDate).toBe("2027-02-21");
});

test("names a day full moon exactly when it is the next full moon's date", () => {
  for (const date of listDates("2027-01-01", 120)) {
    const { phaseName, fullMoonDate } = getMoonDetails(createDay(date));
    expect(phaseName === "fullMoon").toBe(fullMoonDate === date);
  }
});
