import { getDaylightProgress } from "../../src/features/astronomy/lib/daylightProgress";
import { getSunTimes } from "../../src/features/astronomy/lib/sun";
import { getInstant } from "../../src/shared/lib/timeZone";
import { createDay, REYKJAVIK, TROMSO } from "./days";

function getProgress(day, time, date = day.date) {
  return getDaylightProgress(getInstant(date, time, day.timeZone), day, getSunTimes(day));
}

test.each([
  ["06:00", 0],
  ["12:35", 0.5],
  ["21:00", 1],
])("at %s on a winter day is %d", (time, expectedProgress) => {
  expect(getProgress(createDay("2027-01-17"), time)).toBeCloseTo(expectedProgress);
});

test("is 0 for a future day", () => {
  expect(getProgress(createDay("2027-01-17"), "12:00", "2027-01-16")).toBe(0);
});

test("is 1 for a past day", () => {
  expect(getProgress(createDay("2027-01-17"), "12:00", "2027-01-18")).toBe(1);
});

test("is almost 1 just before a sunset after midnight", () => {
  expect(getProgress(createDay("2027-06-21", REYKJAVIK), "00:01")).toBeCloseTo(0.998, 3);
});

test("spans the whole of a polar day", () => {
  expect(getProgress(createDay("2027-06-21", TROMSO), "18:00")).toBe(0.75);
});
