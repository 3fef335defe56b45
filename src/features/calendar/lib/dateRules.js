/** Turns the date rule of a feast, holiday or world day into its date in a given year. */
import {
  addDays,
  createDate,
  getAnniversaryDate,
  getDaysInMonth,
  getWeekday,
  getYear,
  SUNDAY,
} from "../../../shared/lib/dates";
import { getEasterDate } from "./easter";
import { assertSupportedYear } from "./supportedRange";

const DAYS_PER_WEEK = 7;

function getWeekdayOnOrAfter(date, weekday) {
  return addDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function getNthWeekdayDate({ month, weekday, ordinal }, year) {
  const earliestDay = (ordinal - 1) * DAYS_PER_WEEK + 1;
  return getWeekdayOnOrAfter(createDate(year, month, earliestDay), weekday);
}

function getLastWeekdayDate({ month, weekday }, year) {
  const earliestDay = getDaysInMonth(year, month) - DAYS_PER_WEEK + 1;
  return getWeekdayOnOrAfter(createDate(year, month, earliestDay), weekday);
}

/** St George is never kept in Lent or on Easter Sunday. When he moves, St Mark follows him. */
function isGeorgeMoved(year) {
  return getEasterDate(year) >= createDate(year, 4, 23);
}

/** When Christmas is a Sunday, the year has no later Sunday and the feast is on 26 December. */
function getSundayAfterChristmas(year) {
  const dayAfterChristmas = createDate(year, 12, 26);
  const sunday = getWeekdayOnOrAfter(dayAfterChristmas, SUNDAY);
  return getYear(sunday) === year ? sunday : dayAfterChristmas;
}

function getSpecialDate({ specialKey }, year) {
  switch (specialKey) {
    case "george":
      return isGeorgeMoved(year) ? addDays(getEasterDate(year), 1) : createDate(year, 4, 23);
    case "mark":
      return isGeorgeMoved(year) ? addDays(getEasterDate(year), 2) : createDate(year, 4, 25);
    case "chloe":
      return getWeekdayOnOrAfter(createDate(year, 2, 13), SUNDAY);
    case "forefathers":
      return getWeekdayOnOrAfter(createDate(year, 12, 11), SUNDAY);
    case "sunday_before_christmas":
      return getWeekdayOnOrAfter(createDate(year, 12, 18), SUNDAY);
    case "sunday_after_christmas":
      return getSundayAfterChristmas(year);
    default:
      throw new RangeError(`specialKey must name a special rule, received "${specialKey}"`);
  }
}

/** Returns the date in `year` of a record that has a `rule` and the fields of that rule. */
export function getRuleDate(record, year) {
  assertSupportedYear(year);
  switch (record.rule) {
    case "fixed":
      return getAnniversaryDate(year, record.month, record.day);
    case "easterOffset":
      return addDays(getEasterDate(year), record.offset);
    case "special":
      return getSpecialDate(record, year);
    case "nthWeekday":
      return getNthWeekdayDate(record, year);
    case "lastWeekday":
      return getLastWeekdayDate(record, year);
    default:
      throw new RangeError(`rule must name a date rule, received "${record.rule}"`);
  }
}
