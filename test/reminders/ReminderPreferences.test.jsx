import { screen } from "@testing-library/react-native";

import { advanceTime, openTab, pressButton, pressControl, returnToApp } from "../helpers/actions";
import { renderWithReminder, waitForScheduling } from "./renderWithReminder";

async function renderSettings(options) {
  const services = await renderWithReminder(options);
  await openTab("Settings");
  return services;
}

function getReminderSwitch() {
  return screen.getByRole("switch", { name: "Daily reminder" });
}

async function toggleSwitch(name) {
  await pressControl("switch", name);
  await waitForScheduling();
}

describe("the switch", () => {
  test("cancels every reminder when turned off", async () => {
    const { notifications } = await renderSettings();
    await toggleSwitch("Daily reminder");
    expect(notifications.listPending()).toEqual([]);
  });

  test("is off until its permission request is granted", async () => {
    await renderSettings({ notificationsPermission: "undetermined" });
    expect(getReminderSwitch()).not.toBeChecked();
    await toggleSwitch("Daily reminder");
    expect(getReminderSwitch()).toBeChecked();
  });

  test("opens the system settings when the permission is blocked", async () => {
    const { linking } = await renderSettings({ notificationsPermission: "blocked" });
    await toggleSwitch("Daily reminder");
    expect(linking.getSystemSettingsOpenCount()).toBe(1);
  });
});

describe("the banner", () => {
  test("leads to the system settings after a denied request", async () => {
    const { linking } = await renderSettings({
      notificationsPermission: "undetermined",
      promptResult: "denied",
    });
    await toggleSwitch("Daily reminder");
    await pressButton(/Notifications are off/);
    expect(linking.getSystemSettingsOpenCount()).toBe(1);
  });

  test("appears when the permission is revoked", async () => {
    const { notifications } = await renderSettings();
    notifications.setPermission("blocked");
    await returnToApp();
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  test("reports a failed run, and retries it", async () => {
    const { notifications } = await renderSettings({ notificationsPermission: "undetermined" });
    notifications.startFailing(["scheduleNotification"]);
    await toggleSwitch("Daily reminder");
    notifications.stopFailing();
    await pressButton(/couldn’t be scheduled/);
    await waitForScheduling();
    expect(screen.queryByText(/couldn’t be scheduled/)).toBeNull();
    expect(notifications.listPending()).toHaveLength(1);
  });

  test("reports a permission that cannot be read", async () => {
    await renderSettings({ failingServices: ["notifications"] });
    expect(screen.getByText(/couldn’t be scheduled/)).toBeOnTheScreen();
  });

  test("reports unreadable contacts, and reads them again", async () => {
    const { contacts, notifications } = await renderSettings({ failingServices: ["contacts"] });
    contacts.stopFailing();
    await pressButton(/reminders may be out of date/);
    await waitForScheduling();
    expect(notifications.listPending()).toHaveLength(1);
  });
});

describe("the next reminder", () => {
  test("shows its date and time", async () => {
    await renderSettings();
    expect(screen.getByText("Sunday 17 January, 08:00")).toBeOnTheScreen();
  });

  test("says what to do when there is none", async () => {
    await renderSettings({ contacts: [] });
    expect(screen.getByText("None yet. Add a birthday or link a contact.")).toBeOnTheScreen();
  });

  test("follows the days ahead", async () => {
    await renderSettings();
    await pressButton(/^Days ahead/);
    await pressControl("radio", "2 days");
    await waitForScheduling();
    expect(screen.getByText("Friday 15 January, 08:00")).toBeOnTheScreen();
  });

  test("follows the names of the day", async () => {
    await renderSettings({ date: "2027-01-06" });
    await toggleSwitch(/^Names of the day/);
    expect(screen.getByText("Tomorrow, 08:00")).toBeOnTheScreen();
  });

  test("advances when it fires while the app is open", async () => {
    await renderSettings({ date: "2027-01-17", time: "07:59" });
    expect(screen.getByText("Today, 08:00")).toBeOnTheScreen();
    await advanceTime(120_000);
    expect(screen.getByText("Monday 17 January 2028, 08:00")).toBeOnTheScreen();
  });
});

test("sends a test notification", async () => {
  const { notifications } = await renderSettings();
  await pressButton("Send a test notification");
  expect(notifications.listDelivered()).toMatchObject([{ title: "Notifications work" }]);
});

test("reports a test notification that fails", async () => {
  const { notifications } = await renderSettings();
  notifications.startFailing(["presentNotification"]);
  await pressButton("Send a test notification");
  expect(screen.getByText("The notification wasn’t sent. Try again.")).toBeOnTheScreen();
});

test("leads from the battery help to the system settings", async () => {
  const { linking } = await renderSettings();
  await pressButton("Reminders not arriving?");
  await pressButton("Open settings");
  expect(linking.getSystemSettingsOpenCount()).toBe(1);
});

test("has no battery help on ios", async () => {
  await renderSettings({ platform: "ios" });
  expect(screen.queryByText("Reminders not arriving?")).toBeNull();
});
