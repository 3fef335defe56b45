import { formatRelativeDate } from "../../../shared/i18n/formatDate";
import { getStrings } from "../../../shared/i18n/strings";
import { formatLeadingNames } from "../../agenda/lib/dayNames";
import { formatCelebrants } from "./formatCelebrants";
import { formatReminderDay } from "./formatReminderDay";

const DAILY_NAME_COUNT = 5;

function hasCelebrants(day) {
  return day.celebrants.length > 0;
}

function listCelebrantLines(days, language) {
  const needsDayLabels = days.slice(1).some(hasCelebrants);
  return days.flatMap((day, dayOffset) => {
    if (!hasCelebrants(day)) {
      return [];
    }
    const text = formatCelebrants(day.celebrants, language);
    return needsDayLabels ? `${formatReminderDay(day.date, dayOffset, language)}: ${text}` : text;
  });
}

/**
 * Returns `{ title, body }`, or null when there is nothing to announce.
 * `days` are consecutive agenda days, beginning with the day of the reminder.
 */
export function createReminderText(days, { language, dailyNamesEnabled }) {
  const { notification } = getStrings(language).reminders;
  const [today] = days;
  const firstDay = days.find(hasCelebrants);
  const dailyNames =
    dailyNamesEnabled && !hasCelebrants(today)
      ? formatLeadingNames(today.nameDays, DAILY_NAME_COUNT, language)
      : "";

  if (!firstDay) {
    return dailyNames ? { title: notification.namesTitle, body: dailyNames } : null;
  }
  const lines = listCelebrantLines(days, language);
  if (dailyNames) {
    lines.push(`${notification.namesTitle}: ${dailyNames}`);
  }
  const relativeDate = formatRelativeDate(firstDay.date, today.date, language);
  return {
    title: notification.title(firstDay.celebrants.length, relativeDate),
    body: lines.join("\n"),
  };
}
