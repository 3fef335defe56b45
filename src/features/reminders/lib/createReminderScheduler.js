import { createReminderChannel } from "./createReminderChannel";
import { planNotifications } from "./planNotifications";
import { getSignature, listAdditions, listChanges } from "./scheduleChanges";
import { createScheduleRecord, readScheduleRecords, writeScheduleRecords } from "./scheduleRecords";

/** Returns the object that keeps the system's pending notifications equal to the plan. */
export function createReminderScheduler(services) {
  const { clock, notifications } = services;
  // Empty at launch, so the first run schedules everything: after a force-stop, Android still
  // lists the notifications whose alarms it cancelled.
  const signaturesById = new Map();
  let lastRun = Promise.resolve();

  async function cancelNotifications(ids, recordsById) {
    for (const id of ids) {
      await notifications.cancelNotification(id);
      recordsById.delete(id);
    }
  }

  async function scheduleNotifications(plan, timeZone, recordsById) {
    for (const notification of plan) {
      // Android answers a trigger in the past by removing the pending notification of that id.
      if (notification.fireAt > clock.getNow()) {
        await notifications.scheduleNotification({ ...notification, timeZone });
        signaturesById.set(notification.id, getSignature(notification));
        recordsById.set(notification.id, createScheduleRecord(notification));
      }
    }
  }

  async function updateSchedule({ isDataIncomplete, ...planOptions }) {
    await createReminderChannel(notifications, planOptions.language);
    const recordsById = await readScheduleRecords(services);
    const pendingIds = new Set(await notifications.listPendingIds());
    const now = clock.getNow();
    const timeZone = clock.getTimeZone();
    const { platform } = notifications;
    const plan = planNotifications({
      ...planOptions,
      now,
      timeZone,
      platform,
      pendingIds,
      recordsById,
    });

    const { obsoleteIds, changedNotifications } = isDataIncomplete
      ? listAdditions(plan, pendingIds, platform)
      : listChanges(plan, pendingIds, signaturesById);
    try {
      // Cancelling comes first, because iOS drops its oldest notification when it is full.
      await cancelNotifications(obsoleteIds, recordsById);
      await scheduleNotifications(changedNotifications, timeZone, recordsById);
    } finally {
      await writeScheduleRecords(services, recordsById);
    }
    return plan.find(({ fireAt }) => fireAt > now) ?? null;
  }

  return {
    /**
     * Takes `{ language, settings, birthdays, contactLinks, isDataIncomplete }`, and resolves to the
     * next reminder or null. Runs take place one at a time, in call order.
     */
    rescheduleReminders(inputs) {
      const startRun = () => updateSchedule(inputs);
      lastRun = lastRun.then(startRun, startRun);
      return lastRun;
    },
  };
}
