import {
  countDaysBetween,
  getAnniversaryDate,
  getDayOfMonth,
  getMonth,
  getYear,
} from "../../../shared/lib/dates";
import { getInstant, getLocalDateTime } from "../../../shared/lib/timeZone";
import { buildAgenda } from "../../agenda/lib/buildAgenda";
import { createReminderText } from "./createReminderText";
import { resolveReminderSettings } from "./resolveReminderSettings";

function getSameDateNextYear(date) {
  return getAnniversaryDate(getYear(date) + 1, getMonth(date), getDayOfMonth(date));
}

/**
 * Returns `{ id, date, time, fireAt, title, body }` for each day with something to announce,
 * soonest first, through the same date next year. `isOutstanding(reminder)` selects those that
 * are still to be delivered; by default, those after `now`.
 */
export function planReminders({
  now,
  timeZone,
  language,
  settings,
  birthdays = [],
  contactLinks = [],
  maxReminderCount = Infinity,
  isOutstanding = ({ fireAt }) => fireAt > now,
}) {
  const { reminderEnabled, reminderTime, daysAhead, dailyNamesEnabled } =
    resolveReminderSettings(settings);
  if (!reminderEnabled) {
    return [];
  }

  const startDate = getLocalDateTime(now, timeZone).date;
  const endDate = getSameDateNextYear(startDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1 + daysAhead;
  const days = buildAgenda({ startDate, dayCount, contactLinks, birthdays });

  const reminders = [];
  for (const [dayIndex, { date }] of days.entries()) {
    if (date > endDate || reminders.length >= maxReminderCount) {
      break;
    }
    const announcedDays = days.slice(dayIndex, dayIndex + 1 + daysAhead);
    const text = createReminderText(announcedDays, { language, dailyNamesEnabled });
    if (!text) {
      continue;
    }
    const fireAt = getInstant(date, reminderTime, timeZone);
    const reminder = { id: `reminder-${date}`, date, time: reminderTime, fireAt, ...text };
    if (isOutstanding(reminder)) {
      reminders.push(reminder);
    }
  }
  return reminders;
}
