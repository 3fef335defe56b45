import { formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { getStrings } from "../../../shared/i18n/strings";

/** «Σήμερα», «Αύριο» or «Τρίτη 19 Ιανουαρίου», for a `date` that is `dayOffset` days away. */
export function formatReminderDay(date, dayOffset, language) {
  const { today, tomorrow } = getStrings(language).reminders;
  return [today, tomorrow][dayOffset] ?? formatWeekdayDate(date, language);
}
