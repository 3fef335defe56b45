/**
 * Arithmetic on calendar dates. A calendar date is a `YYYY-MM-DD` string with no time zone,
 * so dates compare and sort as strings.
 */
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export const SUNDAY = 0;
export const SATURDAY = 6;

const COMMON_YEAR_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

// The string parser of dayjs is slow on Hermes, so dayjs receives a timestamp.
function createDayjs(date) {
  return dayjs.utc(Date.parse(date));
}

export function padTwoDigits(number) {
  return String(number).padStart(2, "0");
}

/** Builds a date from its parts. `month` is 1–12, and `day` must exist in that month. */
export function createDate(year, month, day) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Returns 1–12. */
export function getMonth(date) {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date) {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return createDayjs(date).day();
}

function isLeapYear(year) {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

export function getDaysInMonth(year, month) {
  return month === 2 && isLeapYear(year) ? 29 : COMMON_YEAR_MONTH_LENGTHS[month - 1];
}

/** Returns the date of a yearly event in `year`. 29 February is 28 February in a common year. */
export function getAnniversaryDate(year, month, day) {
  return createDate(year, month, Math.min(day, getDaysInMonth(year, month)));
}

export function addDays(date, dayCount) {
  const result = createDayjs(date).add(dayCount, "day");
  return createDate(result.year(), result.month() + 1, result.date());
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return createDayjs(endDate).diff(createDayjs(startDate), "day");
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}
