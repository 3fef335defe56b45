import { formatDuration, formatEventTime } from "../../src/features/astronomy/lib/formatting";
import { getStrings } from "../../src/shared/i18n/strings";
import { createDay } from "./days";

const day = createDay("2027-01-17");

test("rounds an event to the nearest minute", () => {
  expect(formatEventTime(new Date("2027-01-17T07:40:31+02:00"), day)).toBe("07:41");
});

test("does not round an event into the next day", () => {
  expect(formatEventTime(new Date("2027-01-17T23:59:45+02:00"), day)).toBe("23:59");
});

test.each([
  [592, "9 ώ. 52 λ."],
  [599.7, "10 ώρες"],
  [60, "1 ώρα"],
])("formats %d minutes as %s", (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * 60_000, getStrings("el"))).toBe(expectedText);
});
