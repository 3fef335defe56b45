import { formatWeekdayDate } from "../i18n/formatDate";
import { getYear } from "./dates";

/** «Πέμπτη 7 Ιανουαρίου 2027» */
export function formatFullDate(date, language) {
  return `${formatWeekdayDate(date, language)} ${getYear(date)}`;
}
