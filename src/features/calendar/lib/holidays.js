import { countDaysBetween, getWeekday, getYear, SUNDAY } from "../../../shared/lib/dates";
import HOLIDAYS from "../data/holidays.json";
import { compareByDate } from "./compareByDate";
import { createDateLookup } from "./dateLookup";
import { getRuleDate } from "./dateRules";
import { getEasterDate } from "./easter";
import { getLongWeekendDayCount } from "./longWeekends";

const LABOUR_DAY_ID = "labour-day";
const HOLY_MONDAY_OFFSET = -6;
const EASTER_MONDAY_OFFSET = 1;

/** The government usually moves 1 May from a Sunday, or from Holy Monday to Easter Monday. */
function isLabourDayUsuallyMoved(date) {
  const easterOffset = countDaysBetween(getEasterDate(getYear(date)), date);
  const isNearEaster = easterOffset >= HOLY_MONDAY_OFFSET && easterOffset <= EASTER_MONDAY_OFFSET;
  return isNearEaster || getWeekday(date) === SUNDAY;
}

function createOccurrence({ movedDateByYear, ...holiday }, year) {
  const ruleDate = getRuleDate(holiday, year);
  const movedDate = movedDateByYear?.[year];
  return {
    ...holiday,
    date: movedDate ?? ruleDate,
    mayBeMoved: holiday.id === LABOUR_DAY_ID && !movedDate && isLabourDayUsuallyMoved(ruleDate),
  };
}

/**
 * Returns the public holidays of `year`, sorted by `date`. `mayBeMoved` is true when a move is
 * likely and none is recorded. `longWeekendDayCount` is 3 or more, or null.
 */
export function listPublicHolidays(year) {
  const holidays = HOLIDAYS.filter((holiday) => holiday.isPublic)
    .map((holiday) => createOccurrence(holiday, year))
    .sort(compareByDate);
  return holidays.map((holiday) => ({
    ...holiday,
    longWeekendDayCount: getLongWeekendDayCount(holiday, holidays),
  }));
}

export const listPublicHolidaysOnDate = createDateLookup(listPublicHolidays);
