import { formatShortDayMonth, formatShortWeekday } from "../../../shared/i18n/formatDate";

/** «Πέμ 7 Ιαν» */
export function formatCompactDate(date, language) {
  return `${formatShortWeekday(date, language)} ${formatShortDayMonth(date, language)}`;
}
