import { getStrings } from "../../../shared/i18n/strings";
import { getLocalDateTime } from "../../../shared/lib/timeZone";
import { planReminders } from "./planReminders";

/** iOS keeps 64 pending notifications. Android allows 499, which is more than a year of them. */
export const PENDING_LIMITS = { android: 499, ios: 64 };
const RENEWAL_DELAY_MS = 60_000;

/** Follows `lastReminder` at once, which leaves the most time to open the app before the next. */
function createRenewalNotification(lastReminder, { timeZone, language }) {
  const { renewalTitle, renewalBody } = getStrings(language).reminders.notification;
  const fireAt = new Date(lastReminder.fireAt.getTime() + RENEWAL_DELAY_MS);
  return {
    id: "renewal",
    ...getLocalDateTime(fireAt, timeZone),
    fireAt,
    title: renewalTitle,
    body: renewalBody,
  };
}

/**
 * Returns the notifications that should be pending on `platform`. `planOptions` go to
 * `planReminders`; `pendingIds` and `recordsById` describe what was scheduled before.
 */
export function planNotifications({ platform, pendingIds, recordsById, ...planOptions }) {
  const { now } = planOptions;

  function isOutstanding({ id, time, fireAt }) {
    const record = recordsById.get(id);
    // A newly set time counts as a new reminder, also on a day that has had one.
    if (record?.time !== time) {
      return fireAt > now;
    }
    // Its time may have passed: Android delivers late, and a move east skips hours.
    if (pendingIds.has(id)) {
      return true;
    }
    // A move west repeats hours, so `fireAt` can be ahead although the reminder was delivered.
    const wasDelivered = record.timestamp <= now.getTime();
    return !wasDelivered && fireAt > now;
  }

  const maxReminderCount = PENDING_LIMITS[platform];
  const reminders = planReminders({ ...planOptions, maxReminderCount, isOutstanding });
  if (reminders.length < maxReminderCount) {
    return reminders;
  }
  const fittingReminders = reminders.slice(0, -1);
  return [...fittingReminders, createRenewalNotification(fittingReminders.at(-1), planOptions)];
}
