import { planReminders } from "../../src/features/reminders/lib/planReminders";
import { getInstant, getLocalDateTime } from "../../src/shared/lib/timeZone";
import { createBirthday, createLink, generateBirthdays } from "./people";

const ELENI = createBirthday("Eleni", 10, 1, { year: 1990 });

function createPlan({
  date = "2027-01-09",
  time = "09:00",
  timeZone = "Europe/Athens",
  ...options
}) {
  return planReminders({
    now: getInstant(date, time, timeZone),
    timeZone,
    language: "en",
    ...options,
  });
}

function listPlannedDates(options) {
  return createPlan(options).map(({ date }) => date);
}

test("plans nothing when nobody celebrates", () => {
  expect(createPlan({})).toEqual([]);
});

test("plans nothing when the reminder is disabled", () => {
  expect(createPlan({ birthdays: [ELENI], settings: { reminderEnabled: false } })).toEqual([]);
});

test.each([undefined, {}, { reminderTime: undefined, daysAhead: null }])(
  "plans for 08:00 on the day itself with the settings %j",
  (settings) => {
    expect(createPlan({ birthdays: [ELENI], settings })).toMatchObject([
      { id: "reminder-2027-01-10", fireAt: new Date("2027-01-10T06:00:00Z") },
    ]);
  },
);

test("includes today before the set time, and the same date next year", () => {
  expect(listPlannedDates({ date: "2027-01-10", time: "07:59", birthdays: [ELENI] })).toEqual([
    "2027-01-10",
    "2028-01-10",
  ]);
});

test("excludes today from the set time onwards", () => {
  expect(listPlannedDates({ date: "2027-01-10", time: "08:00", birthdays: [ELENI] })).toEqual([
    "2028-01-10",
  ]);
});

test("ends on 28 February when planning on 29 February", () => {
  const birthdays = [createBirthday("Kassi", 29, 2), createBirthday("Evdokia", 1, 3)];
  expect(listPlannedDates({ date: "2028-02-29", birthdays })).toEqual(["2028-03-01", "2029-02-28"]);
});

test("plans each of the days ahead", () => {
  const birthdays = [createBirthday("Vasso", 2, 1)];
  expect(listPlannedDates({ birthdays, settings: { daysAhead: 3 } })).toEqual([
    "2027-12-30",
    "2027-12-31",
    "2028-01-01",
    "2028-01-02",
  ]);
});

test("looks beyond the last planned date for the days ahead", () => {
  expect(listPlannedDates({ birthdays: [ELENI], settings: { daysAhead: 1 } })).toEqual([
    "2027-01-10",
    "2028-01-09",
  ]);
});

test("follows a movable feast", () => {
  expect(listPlannedDates({ contactLinks: [createLink("Giorgos P.")] })).toEqual(["2027-05-03"]);
});

test("skips ignored and unmatched contacts", () => {
  const contactLinks = [createLink("Giorgos P.", { ignored: true }), createLink("Taxi")];
  expect(createPlan({ contactLinks })).toEqual([]);
});

test.each([
  [0, []],
  [2, ["2027-01-10", "2027-01-11"]],
])("keeps the soonest %i reminders", (maxReminderCount, expectedDates) => {
  expect(listPlannedDates({ birthdays: generateBirthdays(336), maxReminderCount })).toEqual(
    expectedDates,
  );
});

test.each(["Europe/Athens", "Australia/Lord_Howe", "America/Los_Angeles", "Pacific/Kiritimati"])(
  "keeps 08:00 all year in %s",
  (timeZone) => {
    const reminders = createPlan({
      timeZone,
      birthdays: generateBirthdays(336),
      settings: { daysAhead: 3 },
    });
    expect(reminders).toHaveLength(365);
    expect(reminders.map(({ fireAt }) => getLocalDateTime(fireAt, timeZone))).toEqual(
      reminders.map(({ date }) => ({ date, time: "08:00" })),
    );
  },
);

test("moves a time that the clock change skips forward", () => {
  const [{ fireAt }] = createPlan({
    birthdays: [createBirthday("Nikos", 28, 3)],
    settings: { reminderTime: "03:30" },
  });
  expect(getLocalDateTime(fireAt, "Europe/Athens")).toEqual({ date: "2027-03-28", time: "04:30" });
});

test("stops at the end of the supported years", () => {
  const birthdays = [createBirthday("Melina", 31, 12), ELENI];
  expect(listPlannedDates({ date: "2099-12-01", birthdays })).toEqual(["2099-12-31"]);
});

test.each([
  [{ reminderTime: "24:00" }, 'reminderTime must be HH:mm, received "24:00"'],
  [{ daysAhead: 4 }, "daysAhead must be one of 0, 1, 2, 3, received 4"],
])("rejects the settings %j", (settings, expectedMessage) => {
  expect(() => createPlan({ settings })).toThrow(expectedMessage);
});
