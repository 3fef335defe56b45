import { planReminders } from "../../src/features/reminders/lib/planReminders";
import { createBirthday, createLink } from "./people";

const ANTONIS = createLink("Antonis Karras");
const ELENI = createBirthday("Eleni", 17, 1, { year: 1990 });

/** Returns the reminder of St Anthony's day, 17 January 2027. */
function getReminder(options) {
  const now = new Date("2027-01-17T00:00:00Z");
  return planReminders({ now, timeZone: "Europe/Athens", language: "en", ...options })[0];
}

function createNamesakes(count) {
  return Array.from({ length: count }, (_, index) => createLink(`Antonis ${index + 1}`));
}

test("names a person and the occasion", () => {
  expect(getReminder({ contactLinks: [ANTONIS] })).toMatchObject({
    title: "Celebrating today",
    body: "Antonis Karras (name day)",
  });
});

test.each([
  [1990, "Eleni (birthday, turns 37)"],
  [2027, "Eleni (birthday)"],
  [undefined, "Eleni (birthday)"],
])("describes a birthday with the year %s", (year, expectedBody) => {
  expect(getReminder({ birthdays: [{ ...ELENI, year }] }).body).toBe(expectedBody);
});

test("names a person with both occasions once", () => {
  const birthdays = [
    createBirthday("Antonis", 17, 1, { year: 2000, contactId: ANTONIS.contactId }),
  ];
  expect(getReminder({ birthdays, contactLinks: [ANTONIS] }).body).toBe(
    "Antonis (name day and birthday, turns 27)",
  );
});

test("names five people in full", () => {
  expect(getReminder({ contactLinks: createNamesakes(5) }).body).toBe(
    "Antonis 1, Antonis 2, Antonis 3, Antonis 4, Antonis 5 (name day)",
  );
});

test("names favourites first and counts the rest of a long list", () => {
  const contactLinks = [...createNamesakes(38), createLink("Tonia", { isFavorite: true })];
  expect(getReminder({ contactLinks, birthdays: [ELENI] })).toMatchObject({
    title: "40 people celebrate today",
    body: "Tonia (name day), Eleni (birthday, turns 37), Antonis 1 (name day) and 37 more",
  });
});

test("names up to five favourites of a long list", () => {
  const contactLinks = createNamesakes(9).map((link) => ({ ...link, isFavorite: true }));
  expect(getReminder({ contactLinks }).body).toMatch(/Antonis 5 \(name day\) and 4 more$/);
});

test("gives each day ahead its own line", () => {
  const birthdays = [createBirthday("Nikos", 18, 1), createBirthday("Maria", 20, 1)];
  const { body } = getReminder({ birthdays, contactLinks: [ANTONIS], settings: { daysAhead: 3 } });
  expect(body.split("\n")).toEqual([
    "Today: Antonis Karras (name day)",
    "Tomorrow: Nikos (birthday)",
    "Wednesday 20 January: Maria (birthday)",
  ]);
});

test("takes the title from the first day with a celebrant", () => {
  const birthdays = [createBirthday("Nikos", 18, 1)];
  expect(getReminder({ birthdays, settings: { daysAhead: 1 } }).title).toBe("Celebrating tomorrow");
});

test("gives the age of the coming year when the days ahead cross New Year", () => {
  const birthdays = [createBirthday("Vasso", 1, 1, { year: 2000 })];
  const now = new Date("2027-12-31T00:00:00Z");
  expect(getReminder({ now, birthdays, settings: { daysAhead: 1 } }).body).toBe(
    "Tomorrow: Vasso (birthday, turns 28)",
  );
});

test("writes Greek", () => {
  expect(
    getReminder({ language: "el", birthdays: [ELENI], contactLinks: createNamesakes(9) }),
  ).toMatchObject({
    title: "Γιορτάζουν σήμερα 10 δικοί σου",
    body: "Eleni (γενέθλια, κλείνει τα 37), Antonis 1, Antonis 2 (γιορτή) και 7 ακόμη",
  });
});

describe("with dailyNamesEnabled", () => {
  const settings = { dailyNamesEnabled: true, daysAhead: 1 };

  test("announces the day's names when nobody celebrates", () => {
    expect(getReminder({ settings })).toMatchObject({
      title: "Today’s names",
      body: expect.stringMatching(/^Antonis, Antonia/),
    });
  });

  test("leaves the names out when someone celebrates that day", () => {
    expect(getReminder({ settings, birthdays: [ELENI] }).body).toBe("Eleni (birthday, turns 37)");
  });

  test("puts the names after the people of the days ahead", () => {
    const { body } = getReminder({ settings, birthdays: [createBirthday("Nikos", 18, 1)] });
    expect(body).toMatch(/^Tomorrow: Nikos \(birthday\)\nToday’s names: Antonis/);
  });
});
