import { listNameDaysOnDate } from "../../src/features/calendar/lib/nameDays";
import { describeOccasion, describeOccasionDate } from "../../src/features/greetings/lib/celebrant";

const date = "2027-01-17";
const [nameDay] = listNameDaysOnDate(date);

test.each([
  ["Name day · Antonis", { nameDay, isBirthday: false, age: null }],
  ["Birthday", { nameDay: null, isBirthday: true, age: null }],
  ["Birthday · turns 37", { nameDay: null, isBirthday: true, age: 37 }],
  ["Birthday · newborn", { nameDay: null, isBirthday: true, age: 0 }],
  ["Name day and birthday · turns 37", { nameDay, isBirthday: true, age: 37 }],
])("describes an occasion as %s", (expected, celebrant) => {
  expect(describeOccasion(celebrant, "en")).toBe(expected);
});

test.each([
  ["2027-01-16", "Γιορτάζει αύριο"],
  ["2027-01-18", "Γιόρταζε χθες"],
])("on %s says %s", (currentDate, expected) => {
  expect(describeOccasionDate({ date, nameDay }, currentDate, "el")).toBe(
    `${expected} · ${nameDay.saint}`,
  );
});
