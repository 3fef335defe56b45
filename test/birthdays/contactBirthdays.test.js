import { bindBirthday } from "../../src/features/birthdays/lib/bindBirthday";
import { compareContactBirthdays } from "../../src/features/birthdays/lib/contactBirthdays";
import { createContactFields } from "../../src/features/birthdays/lib/contactFields";
import { resolveContact } from "../../src/features/contacts/lib/resolveContact";
import { createContact } from "../fakes/fakeContacts";
import { createBirthday } from "./birthdayEntries";

const BIRTH_DATE = { day: 5, month: 1, year: 1990 };
const ELENI = createContact(1, "Eleni Dimou");

function compareContacts({ contacts = [ELENI], birthDate = BIRTH_DATE, storedBirthdays = [] }) {
  return compareContactBirthdays({
    contacts,
    contactBirthdays: contacts.map(({ id }) => ({ contactId: id, ...birthDate })),
    storedBirthdays,
    currentDate: "2027-01-09",
  });
}

function listCandidates(options) {
  return compareContacts(options).newPeople.map(({ candidate }) => candidate);
}

function createLinkedBirthday(contact, changes) {
  return createBirthday(0, { ...createContactFields(contact), ...BIRTH_DATE, ...changes });
}

test("copies the name, phone, date and id of a contact", () => {
  expect(listCandidates({})).toMatchObject([
    { name: "Eleni Dimou", phone: "690 000 0001", contactId: "1", ...BIRTH_DATE },
  ]);
});

test.each([
  ["Apple's marker 1604", { day: 5, month: 1, year: 1604 }],
  ["a future year", { day: 5, month: 1, year: 2030 }],
  ["a common year with 29 February", { day: 29, month: 2, year: 1999 }],
])("keeps the day and month and drops %s", (_description, birthDate) => {
  expect(listCandidates({ birthDate })).toMatchObject([{ ...birthDate, year: null }]);
});

test("omits a date that does not exist", () => {
  expect(listCandidates({ birthDate: { day: 31, month: 2, year: null } })).toEqual([]);
});

test("truncates a long name between characters", () => {
  const contacts = [createContact(1, `${"a".repeat(59)}🇬🇷🇬🇷`)];
  expect(listCandidates({ contacts })).toMatchObject([{ name: `${"a".repeat(59)}🇬🇷` }]);
});

test("takes the first phone number that is short enough", () => {
  const phoneNumbers = [{ number: "1".repeat(31) }, { number: "210 000 0001" }];
  expect(listCandidates({ contacts: [{ ...ELENI, phoneNumbers }] })).toMatchObject([
    { phone: "210 000 0001" },
  ]);
});

test("offers two copies of a contact once", () => {
  expect(listCandidates({ contacts: [ELENI, createContact(2, "ELENI DIMOU")] })).toHaveLength(1);
});

test.each([
  ["nothing changed", [ELENI], createLinkedBirthday(ELENI)],
  ["the birthday was renamed", [ELENI], createLinkedBirthday(ELENI, { name: "Lena" })],
  ["the date was corrected", [ELENI], createLinkedBirthday(ELENI, { day: 6 })],
  ["the contact was renamed", [createContact(1, "Lena")], createLinkedBirthday(ELENI)],
  [
    "a contact without a number was renamed",
    [createContact(1, "Lena", { phoneNumbers: [] })],
    createLinkedBirthday({ ...ELENI, phoneNumbers: [] }),
  ],
  [
    "the contact has a new id and the birthday was renamed",
    [{ ...ELENI, id: "77" }],
    createLinkedBirthday(ELENI, { name: "Lena" }),
  ],
  [
    "the contact has a copy and the birthday was renamed",
    [createContact(2, "Eleni Dimou"), ELENI],
    createLinkedBirthday(ELENI, { name: "Lena" }),
  ],
  ["it was typed by hand", [ELENI], createBirthday(0, { name: "eleni dimou", ...BIRTH_DATE })],
])("finds the stored birthday when %s", (_description, contacts, storedBirthday) => {
  expect(compareContacts({ contacts, storedBirthdays: [storedBirthday] })).toEqual({
    newPeople: [],
    existingCount: 1,
  });
});

test("offers a contact who has the former id of someone else", () => {
  const storedBirthday = createLinkedBirthday(createContact(9, "Nikos"), {
    contactId: "1",
    day: 20,
  });
  expect(listCandidates({ storedBirthdays: [storedBirthday] })).toHaveLength(1);
});

test("names an unlinked birthday with the same date and phone", () => {
  const storedBirthday = createBirthday(0, { name: "Lena", phone: "+306900000001", ...BIRTH_DATE });
  expect(compareContacts({ storedBirthdays: [storedBirthday] }).newPeople).toMatchObject([
    { similarName: "Lena" },
  ]);
});

test("keeps a link through a rename and then a change of number", () => {
  const birthday = bindBirthday(createLinkedBirthday(ELENI), [createContact(1, "Lena")]);
  const contact = createContact(1, "Lena", { phoneNumbers: [{ number: "210 000 0009" }] });
  expect(resolveContact(birthday, [contact])).toBe(contact);
});

test("leaves the link to a missing contact unchanged", () => {
  const birthday = createLinkedBirthday(ELENI);
  expect(bindBirthday(birthday, [])).toBe(birthday);
});
