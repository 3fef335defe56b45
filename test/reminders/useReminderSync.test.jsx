import { act, screen } from "@testing-library/react-native";

import { storedBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { storedSettings } from "../../src/shared/settings/settingsStorage";
import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContacts } from "../fakes/fakeContacts";
import { advanceTime, openTab, pressButton, pressControl, returnToApp } from "../helpers/actions";
import { createServices, launchApp, restartApp } from "../helpers/renderApp";
import { renderWithReminder, waitForScheduling } from "./renderWithReminder";

test("reschedules when the contacts change", async () => {
  const { contacts, notifications } = await renderWithReminder();
  contacts.setContacts(createContacts(["Giorgos P."]));
  await advanceTime(5000);
  await waitForScheduling();
  expect(notifications.listPending()).toMatchObject([{ body: "Giorgos P. (name day)" }]);
});

test("reschedules when the language changes", async () => {
  const { notifications } = await renderWithReminder();
  await openTab("Settings");
  await pressButton(/^Language/);
  await pressControl("radio", "Ελληνικά");
  await waitForScheduling();
  expect(notifications.listPending()).toMatchObject([{ body: "Antonis Karras (γιορτή)" }]);
});

test("reschedules when the time zone changes", async () => {
  const { clock, notifications } = await renderWithReminder();
  clock.setTimeZone("Europe/London");
  await advanceTime(120_000);
  expect(notifications.listPending()).toMatchObject([{ fireAt: new Date("2027-01-17T08:00:00Z") }]);
});

test("extends the schedule at midnight", async () => {
  const { notifications } = await renderWithReminder({ date: "2027-01-16", time: "23:59" });
  await advanceTime(120_000);
  expect(notifications.listPending()).toMatchObject([
    { date: "2027-01-17" },
    { date: "2028-01-17" },
  ]);
});

test("announces no contact after the contacts permission is revoked", async () => {
  const { contacts, notifications } = await renderWithReminder();
  contacts.setPermission("denied");
  await returnToApp();
  await waitForScheduling();
  expect(notifications.listPending()).toEqual([]);
});

test("keeps the schedule while the contacts are loading", async () => {
  const services = await renderWithReminder();
  services.contacts.getPermission = () => new Promise(() => {});
  await restartApp(services);
  await waitForScheduling();
  expect(services.notifications.listPending()).toHaveLength(1);
});

test.each([storedBirthdays.key, storedSettings.key])(
  "keeps the schedule when the stored %s cannot be read",
  async (key) => {
    const services = await renderWithReminder({
      storedEntries: {
        ...createBirthdayEntries([{ name: "Eleni", day: 10, month: 1 }]),
        [storedSettings.key]: JSON.stringify({
          formatVersion: 1,
          value: { reminderTime: "19:30" },
        }),
      },
    });
    await services.storage.setItem(key, "{");
    await restartApp(services);
    await waitForScheduling();
    expect(services.notifications.listPending()).toMatchObject([
      { date: "2027-01-10", time: "19:30" },
      { date: "2027-01-17", time: "19:30" },
    ]);
  },
);

describe("a tap on a notification", () => {
  test("returns to Today from a screen above another tab", async () => {
    const { notifications } = await renderWithReminder();
    await openTab("Settings");
    await pressButton(/^About/);
    act(() => notifications.tapNotification());
    await advanceTime();
    expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
    expect(screen.queryByText("Privacy", { includeHiddenElements: true })).toBeNull();
  });

  test("is handled after a cold start", async () => {
    const services = createServices();
    services.notifications.tapNotification();
    await launchApp(services);
    expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();

    const lateListener = jest.fn();
    services.notifications.subscribeToTaps(lateListener);
    expect(lateListener).not.toHaveBeenCalled();
  });
});
