import { screen } from "@testing-library/react-native";

import { readContactLinks } from "../../src/features/contacts/lib/readContactLinks";
import { createContacts } from "../fakes/fakeContacts";
import version1Links from "../fixtures/contactLinksVersion1.json";
import { advanceTime, openTab, pressButton, pressControl, returnToApp } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";
import { createPerson } from "./createPerson";
import { renderContactsMatching } from "./helpers";

const MOTHER_NUMBER = "690 000 0007";
const MOTHER = createPerson(7, "Μαμά", MOTHER_NUMBER);

/** Opens Today on the feast that «Μαμά» is linked to. */
function renderWithLinkedMother(options) {
  return renderApp({
    date: "2027-08-15",
    contacts: [MOTHER],
    storedEntries: { contactLinks: JSON.stringify(version1Links) },
    ...options,
  });
}

function changeContacts(services, ...contacts) {
  services.contacts.setContacts(contacts);
  return advanceTime(3000);
}

async function readLinkedIds(services) {
  return (await readContactLinks(services)).map(({ contactId }) => contactId);
}

test("moves a link to the person's new id, past the contact that took the old one", async () => {
  const services = await renderWithLinkedMother();
  await changeContacts(services, createPerson(7, "Ραδιοταξί", "18000"), { ...MOTHER, id: "91" });
  expect(screen.queryByText("Ραδιοταξί")).toBeNull();
  expect(await readLinkedIds(services)).toEqual(["91"]);
});

test("follows a rename, then a new number, then a new id", async () => {
  const services = await renderWithLinkedMother();
  await changeContacts(services, createPerson(7, "Μητέρα", MOTHER_NUMBER));
  await changeContacts(services, createPerson(7, "Μητέρα", "690 000 0070"));
  await changeContacts(services, createPerson(91, "Μητέρα", "690 000 0070"));
  expect(screen.getByText("Μητέρα")).toBeOnTheScreen();
});

test("stops announcing a deleted contact", async () => {
  const services = await renderWithLinkedMother();
  await changeContacts(services);
  expect(screen.queryByText("Μαμά")).toBeNull();
  expect(await readLinkedIds(services)).toEqual([]);
});

test("restores the link of a contact that returns", async () => {
  const services = await renderWithLinkedMother({ contacts: [], contactsPermission: "limited" });
  await changeContacts(services, MOTHER);
  expect(screen.getByText("Μαμά")).toBeOnTheScreen();
});

test("keeps links while permission is revoked", async () => {
  const services = await renderWithLinkedMother();
  for (const status of ["denied", "granted"]) {
    services.contacts.setPermission(status);
    await returnToApp();
  }
  expect(screen.getByText("Μαμά")).toBeOnTheScreen();
});

test.each([
  ["is pending", () => new Promise(() => {})],
  ["fails", () => Promise.reject(new Error("simulated failure"))],
])("shows manual links on Today while the contacts read %s", async (_state, listContacts) => {
  const services = await renderWithLinkedMother();
  services.contacts.listContacts = listContacts;
  await restartApp(services);
  expect(screen.getByText("Μαμά")).toBeOnTheScreen();
});

test("reads the contacts again when permission returns", async () => {
  const { contacts } = await renderWithLinkedMother();
  contacts.setPermission("denied");
  await returnToApp();
  contacts.setContacts([createPerson(9, "Μαρία Παππά")]);
  contacts.setPermission("granted");
  await returnToApp();
  expect(screen.getByText("Μαρία Παππά")).toBeOnTheScreen();
});

test("leaves an ignored contact off Today", async () => {
  await renderWithLinkedMother({
    date: "2027-12-12",
    contacts: [createPerson(8, "Υδραυλικός Σπύρος"), createPerson(9, "Σπύρος Λέκκας")],
  });
  expect(screen.getByText("Σπύρος Λέκκας")).toBeOnTheScreen();
  expect(screen.queryByText("Υδραυλικός Σπύρος")).toBeNull();
});

test("writes nothing when a foreground read finds no change", async () => {
  const { storage } = await renderWithLinkedMother();
  const setItem = jest.spyOn(storage, "setItem");
  await returnToApp();
  expect(setItem).not.toHaveBeenCalled();
});

test.each([
  ["is damaged", "{"],
  [
    "was made from older data",
    JSON.stringify({
      formatVersion: 1,
      value: { matches: [["giorgos.george", "Γιώργος"]], contacts: [["1", "Νίκος", 0]] },
    }),
  ],
])("rebuilds a match cache that %s, and keeps manual links", async (_state, automaticMatches) => {
  const services = await renderApp({
    contacts: [MOTHER, createPerson(1, "Νίκος")],
    storedEntries: { automaticMatches, contactLinks: JSON.stringify(version1Links) },
  });
  expect(await readContactLinks(services)).toMatchObject([
    { nameDayId: "maria.dormition" },
    { nameDayId: "nikos.nicholas" },
  ]);
});

test("never writes over choices that cannot be read", async () => {
  const { storage } = await renderContactsMatching({
    contacts: createContacts(["Τάκης"]),
    storedEntries: { contactLinks: "{" },
  });
  await pressButton("Τάκης: Dimitris");
  expect(screen.getByText(/choices for contacts couldn’t be read/)).toBeOnTheScreen();
  expect(storage.getEntries().contactLinks).toBe("{");
});

test("drops English names when their setting is turned off", async () => {
  const services = await renderApp({ contacts: createContacts(["John", "Giannis"]) });
  await openTab("Settings");
  await pressControl("switch", /English names/);
  expect(await readLinkedIds(services)).toEqual(["2"]);
});
