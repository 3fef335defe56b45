import { addDays, createDate } from "../../../shared/lib/dates";
import { assertSupportedYear } from "./supportedRange";

const JULIAN_TO_GREGORIAN_DAY_COUNT = 13;

/** Returns the Gregorian date of Orthodox Easter Sunday, by Meeus's Julian algorithm. */
export function getEasterDate(year) {
  assertSupportedYear(year);
  const fullMoonOffset = (19 * (year % 19) + 15) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) - fullMoonOffset + 34) % 7;
  const encodedDate = fullMoonOffset + sundayOffset + 114;
  const julianDate = createDate(year, Math.floor(encodedDate / 31), (encodedDate % 31) + 1);
  return addDays(julianDate, JULIAN_TO_GREGORIAN_DAY_COUNT);
}
