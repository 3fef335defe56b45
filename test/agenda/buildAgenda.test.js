import { buildAgenda } from "../../src/features/agenda/lib/buildAgenda";
import { listNameDaysOnDate } from "../../src/features/calendar/lib/nameDays";

function findMariaId(date) {
  return listNameDaysOnDate(date).find(({ names }) => names[0] === "Μαρία").id;
}

const AUGUST_ID = findMariaId("2027-08-15");
const NOVEMBER_ID = findMariaId("2027-11-21");

function createLink(displayName, fields) {
  return { contactId: displayName, displayName, nameDayId: AUGUST_ID, ...fields };
}

function createBirthday(name, fields) {
  return { id: name, name, day: 15, month: 8, ...fields };
}

function listCelebrants(date, { contactLinks = [], birthdays = [] }) {
  return buildAgenda({ startDate: date, dayCount: 1, contactLinks, birthdays })[0].celebrants;
}

function listCelebrantNames(date, sources) {
  return listCelebrants(date, sources).map(({ displayName }) => displayName);
}

test.each([
  ["2027-08-15", ["untouched", "both"]],
  ["2027-11-21", ["moved", "both"]],
])("lists on %s the contacts who keep that feast", (date, expectedNames) => {
  const contactLinks = [
    createLink("untouched"),
    createLink("moved", { nameDayId: NOVEMBER_ID }),
    createLink("both", { extraNameDayIds: [NOVEMBER_ID] }),
  ];
  expect(listCelebrantNames(date, { contactLinks })).toEqual(expectedNames);
});

test("leaves out an ignored contact", () => {
  const contactLinks = [createLink("Maria", { ignored: true })];
  expect(listCelebrants("2027-08-15", { contactLinks })).toEqual([]);
});

test("orders favourites first, then birthdays", () => {
  const contactLinks = [createLink("other"), createLink("favourite", { isFavorite: true })];
  const birthdays = [createBirthday("birthday")];
  expect(listCelebrantNames("2027-08-15", { contactLinks, birthdays })).toEqual([
    "favourite",
    "birthday",
    "other",
  ]);
});

test("lists once a person whose birthday is also their name day", () => {
  const sources = {
    contactLinks: [createLink("Maria")],
    birthdays: [createBirthday("Maria", { contactId: "Maria" })],
  };
  expect(listCelebrants("2027-08-15", sources)).toMatchObject([
    { isBirthday: true, nameDay: { id: AUGUST_ID } },
  ]);
});

test("keeps twins who are linked to one contact apart", () => {
  const birthdays = ["Anna", "Zoe"].map((name) => createBirthday(name, { contactId: "7" }));
  expect(listCelebrantNames("2027-08-15", { birthdays })).toEqual(["Anna", "Zoe"]);
});

test("lists a birthday person on the name day that they were given", () => {
  const birthdays = [createBirthday("Maria", { nameDayId: NOVEMBER_ID })];
  expect(listCelebrants("2027-11-21", { birthdays })).toMatchObject([
    { displayName: "Maria", isBirthday: false },
  ]);
});

test.each([
  ["2027-02-28", [31]],
  ["2028-02-28", []],
  ["2028-02-29", [32]],
])("gives a person born on 29 February 1996, on %s, the ages %j", (date, expectedAges) => {
  const birthdays = [createBirthday("Nikos", { day: 29, month: 2, year: 1996 })];
  expect(listCelebrants(date, { birthdays }).map(({ age }) => age)).toEqual(expectedAges);
});

test("lists no birthday before the year of birth", () => {
  const birthdays = [createBirthday("Zoe", { year: 2026 })];
  expect(listCelebrants("2025-08-15", { birthdays })).toEqual([]);
});

test("ends with the last supported year", () => {
  const days = buildAgenda({
    startDate: "2099-12-30",
    dayCount: 8,
    contactLinks: [],
    birthdays: [],
  });
  expect(days.map(({ date }) => date)).toEqual(["2099-12-30", "2099-12-31"]);
});
