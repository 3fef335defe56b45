import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "../../src/services/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const NOTIFICATION = { id: "reminder-2027-01-17", title: "Title", body: "Body" };

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

test("shows a notification while the app is open", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("schedules with the platform's trigger", async () => {
  const fireAt = new Date("2027-01-16T21:05:00Z");
  await notifications.scheduleNotification({
    ...NOTIFICATION,
    fireAt,
    timeZone: "Australia/Melbourne",
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: NOTIFICATION.id,
    content: { title: "Title", body: "Body", sound: true },
    trigger: Platform.select({
      android: { type: "date", date: fireAt, channelId: "reminders" },
      ios: { type: "calendar", year: 2027, month: 1, day: 17, hour: 8, minute: 5 },
    }),
  });
});

test("presents a notification with an immediate trigger", async () => {
  await notifications.presentNotification(NOTIFICATION);
  const [[{ trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(trigger).toEqual(Platform.select({ android: { channelId: "reminders" }, ios: null }));
});

test("creates a channel on android only", async () => {
  await notifications.createChannel("Name days");
  const channel = { name: "Name days", importance: Notifications.AndroidImportance.DEFAULT };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [["reminders", channel]], ios: [] }),
  );
});

test("lists the ids of the pending notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "renewal" }]);
  expect(await notifications.listPendingIds()).toEqual(["renewal"]);
});

test("cancels a notification by id", async () => {
  await notifications.cancelNotification("renewal");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("renewal");
});

test("reports a final refusal as blocked", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  expect(await notifications.requestPermission()).toBe("blocked");
});

test("reports a disabled channel as blocked on android", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted", canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await notifications.getPermission()).toBe(
    Platform.select({ android: "blocked", ios: "granted" }),
  );
});

test("reports and clears the tap that launched the app", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: {} });
  notifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("reports a tap while the app runs", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  handleResponse({ notification: {} });
  expect(listener).toHaveBeenCalledTimes(1);
});
