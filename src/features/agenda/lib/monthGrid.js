import {
  createDate,
  getDaysInMonth,
  getMonth,
  getWeekday,
  getYear,
} from "../../../shared/lib/dates";
import { MAX_YEAR, MIN_YEAR } from "../../calendar/lib/supportedRange";

const MONTHS_PER_YEAR = 12;

/** The weekday of each column, from Monday to Sunday. */
export const COLUMN_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function getMonthRange(date) {
  const year = getYear(date);
  const month = getMonth(date);
  return { startDate: createDate(year, month, 1), dayCount: getDaysInMonth(year, month) };
}

/** Returns the first date of the month `monthCount` after that of `date`, or null if unsupported. */
export function getOffsetMonthStart(date, monthCount) {
  const monthIndex = getYear(date) * MONTHS_PER_YEAR + getMonth(date) - 1 + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const isSupported = year >= MIN_YEAR && year <= MAX_YEAR;
  return isSupported ? createDate(year, (monthIndex % MONTHS_PER_YEAR) + 1, 1) : null;
}

/** Splits the `days` of one month into rows of seven, with null in the cells of other months. */
export function splitIntoWeeks(days) {
  const columnCount = COLUMN_WEEKDAYS.length;
  const firstColumnIndex = COLUMN_WEEKDAYS.indexOf(getWeekday(days[0].date));
  const rowCount = Math.ceil((firstColumnIndex + days.length) / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    COLUMN_WEEKDAYS.map(
      (_, columnIndex) => days[rowIndex * columnCount + columnIndex - firstColumnIndex] ?? null,
    ),
  );
}

/** Returns which of "nameDay", "birthday" and "holiday" one `day` of `buildAgenda` has. */
export function listMarkerTypes({ celebrants, holidays }) {
  return [
    celebrants.some(({ nameDay }) => nameDay) && "nameDay",
    celebrants.some(({ isBirthday }) => isBirthday) && "birthday",
    holidays.length > 0 && "holiday",
  ].filter(Boolean);
}
