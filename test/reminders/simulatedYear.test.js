import { generateContacts } from "../../benchmark/generateContacts";
import { findNameDay, getNameDayDate } from "../../src/features/calendar/lib/nameDays";
import { addDays, createDate, listDates } from "../../src/shared/lib/dates";
import { groupBy } from "../../src/shared/lib/groupBy";
import { generateBirthdays, linkContacts } from "./people";
import { createSimulatedPhone } from "./simulatedPhone";

const DATES = listDates("2027-01-10", 365);

const contactLinks = linkContacts(generateContacts(1500));
const birthdays = generateBirthdays(60);

// Computed from each person's date rule, independently of the agenda that the planner uses.
const occasionsByDate = groupBy(
  [2027, 2028].flatMap((year) => [
    ...birthdays.map(({ name, month, day }) => ({ name, date: createDate(year, month, day) })),
    ...contactLinks
      .filter(({ nameDayId }) => nameDayId)
      .map(({ displayName, nameDayId }) => ({
        name: displayName,
        date: getNameDayDate(findNameDay(nameDayId), year),
      })),
  ]),
  ({ date }) => date,
);

function listAnnouncedDates(date, daysAhead) {
  return listDates(date, 1 + daysAhead).filter((announcedDate) =>
    occasionsByDate.has(announcedDate),
  );
}

/** Returns how many of the people of `date` a `line` names, plus its "and N more". */
function countAnnouncedPeople(line, date) {
  const names = occasionsByDate.get(date).map(({ name }) => name);
  const [, listText, unnamedCount = 0] = line.match(/^(?:[^:]+: )?(.*?)(?: and (\d+) more)?$/);
  const listedNames = listText.replace(/ \((name day|birthday)[^)]*\)/g, "").split(", ");
  return listedNames.filter((name) => names.includes(name)).length + Number(unnamedCount);
}

/** Opens the app on the first day, and afterwards only on a day when a notification asks. */
async function simulateYear(platform, daysAhead) {
  const inputs = { contactLinks, birthdays, settings: { daysAhead } };
  const phone = createSimulatedPhone(platform);
  await phone.launchApp(inputs);
  let renewalCount = 0;
  for (const date of DATES) {
    phone.advanceTo(addDays(date, 1), "00:00");
    const lastNotification = phone.notifications.listDelivered().at(-1);
    if (lastNotification?.id === "renewal" && lastNotification.date === date) {
      renewalCount += 1;
      await phone.launchApp(inputs);
    }
  }
  const reminders = phone.notifications.listDelivered().filter(({ id }) => id !== "renewal");
  return { reminders, renewalCount };
}

describe.each([
  ["android", 0],
  ["android", 3],
  ["ios", 0],
  ["ios", 3],
])("a year with 1,500 contacts on %s, %i days ahead", (platform, daysAhead) => {
  const expectedDates = DATES.filter((date) => listAnnouncedDates(date, daysAhead).length > 0);
  let result;

  beforeAll(async () => {
    jest.useFakeTimers();
    result = await simulateYear(platform, daysAhead);
  });

  test("delivers one reminder at 08:00 on each day with someone to announce", () => {
    expect(result.reminders.map(({ date, time }) => [date, time])).toEqual(
      expectedDates.map((date) => [date, "08:00"]),
    );
  });

  test("names or counts every person", () => {
    for (const { date, body } of result.reminders) {
      const dates = listAnnouncedDates(date, daysAhead);
      const counts = body
        .split("\n")
        .map((line, index) => countAnnouncedPeople(line, dates[index]));
      expect(counts).toEqual(
        dates.map((announcedDate) => occasionsByDate.get(announcedDate).length),
      );
    }
  });

  test("asks to be opened only when the platform's limit requires it", () => {
    expect(result.renewalCount).toBe(
      platform === "ios" ? Math.floor(expectedDates.length / 63) : 0,
    );
  });
});
