import { countDaysBetween, getDayOfMonth, getMonth, getWeekday, getYear } from "../lib/dates";
import { getStrings } from "./strings";

/** «Ιανουάριος»: a month on its own takes the nominative. */
export function formatMonth(date, language) {
  return getStrings(language).dates.months[getMonth(date) - 1];
}

/** «Ιαν» */
export function formatShortMonth(date, language) {
  return getStrings(language).dates.shortMonths[getMonth(date) - 1];
}

/** «Πέμπτη» */
export function formatWeekday(date, language) {
  return getStrings(language).dates.weekdays[getWeekday(date)];
}

/** «Πέμ» */
export function formatShortWeekday(date, language) {
  return getStrings(language).dates.shortWeekdays[getWeekday(date)];
}

/** «7 Ιανουαρίου»: a month after a day number takes the genitive. */
export function formatDayMonth(date, language) {
  return `${getDayOfMonth(date)} ${getStrings(language).dates.genitiveMonths[getMonth(date) - 1]}`;
}

/** «7 Ιαν» */
export function formatShortDayMonth(date, language) {
  return `${getDayOfMonth(date)} ${formatShortMonth(date, language)}`;
}

/** «Πέμπτη 7 Ιανουαρίου» */
export function formatWeekdayDate(date, language) {
  return `${formatWeekday(date, language)} ${formatDayMonth(date, language)}`;
}

/** «Πέμπτη 7 Ιανουαρίου 2027» */
export function formatFullDate(date, language) {
  return `${formatWeekdayDate(date, language)} ${getYear(date)}`;
}

/** «σήμερα», «αύριο», «σε 5 ημέρες» */
export function formatRelativeDate(date, currentDate, language) {
  const { dates } = getStrings(language);
  const dayCount = countDaysBetween(currentDate, date);
  if (Math.abs(dayCount) <= 1) {
    return [dates.yesterday, dates.today, dates.tomorrow][dayCount + 1];
  }
  return dayCount > 0 ? dates.inDays(dayCount) : dates.daysAgo(-dayCount);
}
