import { getInstant, getLocalDateTime } from "../../src/shared/lib/timeZone";

test.each([
  ["Europe/Athens", { date: "2027-01-07", time: "00:30" }],
  ["Australia/Melbourne", { date: "2027-01-07", time: "09:30" }],
  ["America/Los_Angeles", { date: "2027-01-06", time: "14:30" }],
])("converts an instant to local time in %s", (timeZone, expected) => {
  expect(getLocalDateTime(new Date("2027-01-06T22:30:00.500Z"), timeZone)).toEqual(expected);
});

test.each([
  ["Europe/Athens", "2027-03-27", "2027-03-27T06:00:00Z"],
  ["Europe/Athens", "2027-03-28", "2027-03-28T05:00:00Z"],
  ["Australia/Melbourne", "2027-04-04", "2027-04-03T22:00:00Z"],
  ["America/Los_Angeles", "2027-11-07", "2027-11-07T16:00:00Z"],
])("finds 08:00 in %s on %s, around a clock change", (timeZone, date, expectedInstant) => {
  expect(getInstant(date, "08:00", timeZone)).toEqual(new Date(expectedInstant));
});

test("moves a skipped time forward", () => {
  expect(getInstant("2027-03-28", "03:30", "Europe/Athens")).toEqual(
    new Date("2027-03-28T01:30:00Z"),
  );
});

test("takes the first occurrence of a repeated time", () => {
  expect(getInstant("2027-10-31", "03:30", "Europe/Athens")).toEqual(
    new Date("2027-10-31T00:30:00Z"),
  );
});
