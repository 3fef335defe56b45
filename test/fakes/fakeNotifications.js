import { hasAccess } from "../../src/shared/lib/permissions";
import { getLocalDateTime } from "../../src/shared/lib/timeZone";
import { createFakeNotificationQueue } from "./fakeNotificationQueue";
import { createFakePermission } from "./fakePermission";

const SUMMARY_DEBOUNCE_MS = 50;
const SUMMARY_ENTRY_COUNT = 3;

function formatSummary(entries) {
  const lines = entries
    .slice(0, SUMMARY_ENTRY_COUNT)
    .map(({ date, time, title, body }) => `${date} ${time} · ${title}: ${body}`);
  return [`Scheduled notifications: ${entries.length}`, ...lines].join("\n");
}

/** Enforces the limits of `platform`, and shows a notification when `clock` reaches its time. */
export function createFakeNotifications({
  platform,
  clock,
  notificationsPermission = "granted",
  promptResult,
  onActivity,
}) {
  const permission = createFakePermission(notificationsPermission, promptResult);
  const queue = createFakeNotificationQueue({ platform, clock, onDue: showNotification });
  const deliveredNotifications = [];
  const tapListeners = new Set();
  let hasUnreportedTap = false;
  let channelName = null;
  let summaryTimer;

  function showNotification({ id, title, body }, instant) {
    if (hasAccess(permission.asyncMethods.getPermission())) {
      const { date, time } = getLocalDateTime(instant, clock.getTimeZone());
      deliveredNotifications.push({ id, title, body, date, time });
      onActivity(`Notification · ${title}: ${body}`);
    }
  }

  function reportSchedule() {
    clearTimeout(summaryTimer);
    summaryTimer = setTimeout(
      () => onActivity(formatSummary(queue.listEntries()), { isBackground: true }),
      SUMMARY_DEBOUNCE_MS,
    );
  }

  function assertChannelExists() {
    if (platform === "android" && !channelName) {
      throw new Error("createChannel must be called first on android");
    }
  }

  function listPending() {
    queue.deliverDueEntries();
    return queue.listEntries();
  }

  return {
    asyncMethods: {
      getPermission: permission.asyncMethods.getPermission,
      requestPermission() {
        assertChannelExists();
        return permission.asyncMethods.requestPermission();
      },
      createChannel(name) {
        channelName = name;
      },
      listPendingIds: () => listPending().map(({ id }) => id),
      scheduleNotification(notification) {
        assertChannelExists();
        queue.addEntry(notification);
        reportSchedule();
      },
      presentNotification(notification) {
        assertChannelExists();
        showNotification(notification, clock.getNow());
      },
      cancelNotification(id) {
        queue.removeEntry(id);
        reportSchedule();
      },
    },
    members: {
      ...permission.members,
      platform,
      subscribeToTaps(listener) {
        tapListeners.add(listener);
        if (hasUnreportedTap) {
          hasUnreportedTap = false;
          listener();
        }
        return () => tapListeners.delete(listener);
      },
      tapNotification() {
        hasUnreportedTap = tapListeners.size === 0;
        tapListeners.forEach((listener) => listener());
      },
      listPending,
      /** Returns `{ id, title, body, date, time }` of each shown notification, oldest first. */
      listDelivered() {
        queue.deliverDueEntries();
        return [...deliveredNotifications];
      },
      /** As on Android, the alarms are cancelled but their notifications stay listed as pending. */
      forceStopApp: queue.disarmEntries,
      setDeliveryDelay: queue.setDeliveryDelay,
    },
  };
}
