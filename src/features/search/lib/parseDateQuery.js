import { findMonthByName } from "../../../shared/i18n/monthNames";
import { isValidDayOfMonth } from "../../birthdays/lib/validateBirthday";

const DAY_MONTH_PATTERN = /^(\d{1,2})[ ./-]+(\S{1,12})$/;

/** Returns `{ day, month }` for a query such as "15/8" or «7 Ιανουαρίου», otherwise null. */
export function parseDateQuery(query) {
  const [, dayText, monthText] = DAY_MONTH_PATTERN.exec(query) ?? [];
  if (!dayText) {
    return null;
  }
  const day = Number(dayText);
  const month = findMonthByName(monthText) ?? Number(monthText);
  return isValidDayOfMonth(day, month) ? { day, month } : null;
}
