import { addDays, countDaysBetween, getWeekday, SATURDAY, SUNDAY } from "../../../shared/lib/dates";

const MIN_LONG_WEEKEND_DAY_COUNT = 3;

function isWeekend(date) {
  return [SATURDAY, SUNDAY].includes(getWeekday(date));
}

function isFreeDay(date, holidays) {
  return isWeekend(date) || holidays.some((holiday) => holiday.date === date);
}

/** Returns the first (`step` −1) or last (`step` 1) date of the run of free days around `date`. */
function findRunBoundary(date, step, holidays) {
  const adjacentDate = addDays(date, step);
  return isFreeDay(adjacentDate, holidays) ? findRunBoundary(adjacentDate, step, holidays) : date;
}

/**
 * Returns the length of the long weekend that `holiday` creates, or null. A long weekend is
 * counted once, on its first holiday that is a weekday. `holidays` is sorted by date.
 */
export function getLongWeekendDayCount(holiday, holidays) {
  const startDate = findRunBoundary(holiday.date, -1, holidays);
  const endDate = findRunBoundary(holiday.date, 1, holidays);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const firstWeekdayHoliday = holidays.find(({ date }) => date >= startDate && !isWeekend(date));
  const isCounted = holiday === firstWeekdayHoliday && dayCount >= MIN_LONG_WEEKEND_DAY_COUNT;
  return isCounted ? dayCount : null;
}
