import { getYear } from "../../../shared/lib/dates";
import { getNameDayDate } from "../../calendar/lib/nameDays";
import { MAX_YEAR } from "../../calendar/lib/supportedRange";

/**
 * Returns the date that a yearly event shows for a `period`, `{ currentDate, year }`: its date in
 * `year`, or its next date when `year` is null.
 */
export function getOccurrenceDate(getDateInYear, { currentDate, year }) {
  if (year !== null) {
    return getDateInYear(year);
  }
  const currentYear = getYear(currentDate);
  const date = getDateInYear(currentYear);
  return date < currentDate && currentYear < MAX_YEAR ? getDateInYear(currentYear + 1) : date;
}

export function getFeastDate(nameDay, period) {
  return getOccurrenceDate((year) => getNameDayDate(nameDay, year), period);
}
