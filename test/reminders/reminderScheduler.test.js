import { createBirthday, generateBirthdays } from "./people";
import { createSimulatedPhone } from "./simulatedPhone";

const ELENI = createBirthday("Eleni", 10, 1);
const NIKOS = createBirthday("Nikos", 20, 3);
const INPUTS = { birthdays: [ELENI] };

let phone;

function listPendingBodies() {
  return phone.notifications.listPending().map(({ body }) => body);
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createSimulatedPhone();
});

test("cancels the reminder of a deleted person", async () => {
  await phone.launchApp({ birthdays: [ELENI, NIKOS] });
  await phone.rescheduleReminders({ birthdays: [NIKOS] });
  expect(listPendingBodies()).toEqual(["Nikos (birthday)"]);
});

test("schedules only what changed after the first run", async () => {
  await phone.launchApp({ birthdays: [ELENI, NIKOS] });
  const scheduleSpy = jest.spyOn(phone.notifications, "scheduleNotification");
  await phone.rescheduleReminders({ birthdays: [ELENI, { ...NIKOS, name: "Nick" }] });
  expect(scheduleSpy.mock.calls).toMatchObject([[{ body: "Nick (birthday)" }]]);
});

test("ends with the last of two concurrent requests", async () => {
  await Promise.all([
    phone.launchApp({ birthdays: generateBirthdays(100) }),
    phone.rescheduleReminders(INPUTS),
  ]);
  expect(listPendingBodies()).toEqual(["Eleni (birthday)"]);
});

test("runs again after a failed run", async () => {
  phone.notifications.startFailing(["scheduleNotification"]);
  await expect(phone.launchApp(INPUTS)).rejects.toThrow("scheduleNotification");
  phone.notifications.stopFailing();
  await phone.rescheduleReminders(INPUTS);
  expect(listPendingBodies()).toEqual(["Eleni (birthday)"]);
});

test("schedules although its records can be neither read nor written", async () => {
  phone.storage.startFailing();
  await phone.launchApp(INPUTS);
  expect(listPendingBodies()).toEqual(["Eleni (birthday)"]);
});

test("arms the alarms again at the launch after a force-stop", async () => {
  await phone.launchApp(INPUTS);
  phone.notifications.forceStopApp();
  await phone.launchApp(INPUTS);
  phone.advanceTo("2027-01-11", "00:00");
  expect(phone.listDeliveryTimes()).toEqual(["2027-01-10 08:00"]);
});

test("leaves a late reminder pending", async () => {
  phone.notifications.setDeliveryDelay(40 * 60_000);
  await phone.launchApp(INPUTS);
  phone.advanceTo("2027-01-10", "08:10");
  await phone.launchApp(INPUTS);
  phone.advanceTo("2027-01-11", "00:00");
  expect(phone.listDeliveryTimes()).toEqual(["2027-01-10 08:40"]);
});

test("cancels today's reminder when the time is set to one that has passed", async () => {
  await phone.launchApp({ ...INPUTS, settings: { reminderTime: "20:00" } });
  phone.advanceTo("2027-01-10", "10:00");
  await phone.rescheduleReminders(INPUTS);
  phone.advanceTo("2027-01-11", "00:00");
  expect(phone.listDeliveryTimes()).toEqual([]);
});

test("reminds at a newly set time on a day that has had its reminder", async () => {
  await phone.launchApp(INPUTS);
  phone.advanceTo("2027-01-10", "10:00");
  await phone.rescheduleReminders({ ...INPUTS, settings: { reminderTime: "10:01" } });
  phone.advanceTo("2027-01-11", "00:00");
  expect(phone.listDeliveryTimes()).toEqual(["2027-01-10 08:00", "2027-01-10 10:01"]);
});

describe("after a time zone change", () => {
  test("moves a reminder to the new local time", async () => {
    await phone.launchApp(INPUTS);
    phone.clock.setTimeZone("America/New_York");
    await phone.rescheduleReminders(INPUTS);
    phone.advanceTo("2027-01-11", "00:00");
    expect(phone.listDeliveryTimes()).toEqual(["2027-01-10 08:00"]);
  });

  test.each(["android", "ios"])("repeats no delivered reminder on %s", async (platform) => {
    phone = createSimulatedPhone(platform);
    await phone.launchApp(INPUTS);
    phone.advanceTo("2027-01-10", "09:00");
    phone.clock.setTimeZone("America/Los_Angeles");
    await phone.rescheduleReminders(INPUTS);
    await phone.launchApp(INPUTS);
    phone.advanceTo("2027-01-11", "00:00");
    expect(phone.listDeliveryTimes()).toEqual(["2027-01-10 08:00"]);
  });

  test("still delivers a reminder whose time the change skipped", async () => {
    await phone.launchApp(INPUTS);
    phone.advanceTo("2027-01-10", "07:00");
    phone.clock.setTimeZone("Asia/Dubai");
    await phone.rescheduleReminders(INPUTS);
    phone.advanceTo("2027-01-11", "00:00");
    expect(phone.listDeliveryTimes()).toEqual(["2027-01-10 10:00"]);
  });
});

describe("with incomplete data", () => {
  test("keeps the pending reminders and adds new days", async () => {
    await phone.launchApp(INPUTS);
    await phone.launchApp({ birthdays: [NIKOS], isDataIncomplete: true });
    expect(listPendingBodies()).toEqual(["Eleni (birthday)", "Nikos (birthday)"]);
  });

  test("displaces nothing from a full schedule on ios", async () => {
    phone = createSimulatedPhone("ios");
    await phone.launchApp({ birthdays: generateBirthdays(100) });
    const expectedBodies = listPendingBodies();
    await phone.launchApp({ birthdays: [NIKOS], isDataIncomplete: true });
    expect(listPendingBodies()).toEqual(expectedBodies);
  });
});

describe("on ios", () => {
  beforeEach(() => {
    phone = createSimulatedPhone("ios");
  });

  test("asks to open the app one minute after the 63rd reminder", async () => {
    await phone.launchApp({ birthdays: generateBirthdays(64) });
    const [lastReminder, ...rest] = phone.notifications.listPending().slice(62);
    expect(rest).toMatchObject([
      { title: "Open Rodi to keep your reminders", date: lastReminder.date, time: "08:01" },
    ]);
  });

  test("does not ask when the whole year fits", async () => {
    await phone.launchApp({ birthdays: generateBirthdays(63) });
    expect(await phone.notifications.listPendingIds()).toEqual(
      Array(63).fill(expect.stringMatching(/^reminder-/)),
    );
  });
});
