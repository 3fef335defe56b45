import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { getPermissionStatus } from "../shared/lib/permissions";
import { getLocalDateTime } from "../shared/lib/timeZone";

const CHANNEL_ID = "reminders";

const isAndroid = Platform.OS === "android";

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android lets the user turn the channel off while the app keeps its permission. */
async function resolvePermissionStatus(response) {
  const channel = isAndroid ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE
    ? "blocked"
    : getPermissionStatus(response);
}

/** Only iOS has calendar triggers. One without a time zone follows the phone's local time. */
function createTrigger(fireAt, timeZone) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (isAndroid) {
    return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  }
  const { date, time } = getLocalDateTime(fireAt, timeZone);
  const [year, month, day] = date.split("-").map(Number);
  const [hour, minute] = time.split(":").map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

export const notifications = {
  /** The number of notifications that may be pending depends on the platform. */
  platform: Platform.OS,

  getPermission: async () => resolvePermissionStatus(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    resolvePermissionStatus(await Notifications.requestPermissionsAsync()),

  /** Creates the Android channel, or renames it. */
  async createChannel(name) {
    if (isAndroid) {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    }
  },

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  /** Replaces a pending notification with the same `id`. */
  scheduleNotification: ({ id, title, body, fireAt, timeZone }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: createTrigger(fireAt, timeZone),
    }),

  presentNotification: ({ id, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: isAndroid ? { channelId: CHANNEL_ID } : null,
    }),

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Also reports a tap from before the call, such as the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse() {
      Notifications.clearLastNotificationResponse();
      listener();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    if (Notifications.getLastNotificationResponse()) {
      handleResponse();
    }
    return () => subscription.remove();
  },
};
