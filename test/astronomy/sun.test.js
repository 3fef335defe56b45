import { formatEventTime } from "../../src/features/astronomy/lib/formatting";
import { getSunTimes } from "../../src/features/astronomy/lib/sun";
import { createDay, REYKJAVIK, TROMSO } from "./days";

function getLocalTimes(day) {
  const { sunrise, sunset } = getSunTimes(day);
  return [formatEventTime(sunrise, day), formatEventTime(sunset, day)];
}

test.each([
  [24, "2027-01-17", ["07:39", "17:31"]],
  [23, "2027-03-28", ["07:17", "19:44"]],
  [25, "2027-10-31", ["06:49", "17:28"]],
])("finds the times of a %d-hour day in Athens", (_hourCount, date, expectedTimes) => {
  expect(getLocalTimes(createDay(date))).toEqual(expectedTimes);
});

test("gives a sunset after midnight to the day on which it occurs", () => {
  expect(getLocalTimes(createDay("2027-06-21", REYKJAVIK))).toEqual(["02:55", "00:04"]);
});

test("counts the daylight on both sides of a night that starts after midnight", () => {
  const { dayLengthMs } = getSunTimes(createDay("2027-06-21", REYKJAVIK));
  expect(dayLengthMs / 3_600_000).toBeCloseTo(21.14);
});

test("finds a night of twelve minutes to within 10 s", () => {
  const day = createDay("2027-06-21", { ...REYKJAVIK, latitude: 65.73 });
  const { sunrise, sunset } = getSunTimes(day);
  expect(Math.abs(sunset - new Date("2027-06-21T01:23:32Z"))).toBeLessThan(10_000);
  expect(Math.abs(sunrise - new Date("2027-06-21T01:35:18Z"))).toBeLessThan(10_000);
});

test.each([
  ["day", "2027-06-21", 86_400_000],
  ["night", "2027-12-21", 0],
])("has no events in the polar %s", (_name, date, dayLengthMs) => {
  expect(getSunTimes(createDay(date, TROMSO))).toEqual({
    sunrise: null,
    sunset: null,
    dayLengthMs,
  });
});

test.each([
  ["includes an event two seconds before", 2000, expect.any(Date)],
  ["excludes an event two seconds after", -2000, null],
])("%s the end of the day", (_description, offsetMs, expectedSunset) => {
  const day = createDay("2027-01-17");
  const dayEnd = new Date(getSunTimes(day).sunset.getTime() + offsetMs);
  expect(getSunTimes({ ...day, dayEnd }).sunset).toEqual(expectedSunset);
});

test.each([
  [{ latitude: 91 }, "latitude must be between -90 and 90, received 91"],
  [{ longitude: NaN }, "longitude must be a finite number, received NaN"],
  [{ dayEnd: new Date(0) }, "dayStart must be before dayEnd"],
])("rejects %p", (fields, expectedMessage) => {
  expect(() => getSunTimes({ ...createDay("2027-01-17"), ...fields })).toThrow(expectedMessage);
});
