import { screen } from "@testing-library/react-native";

import { createContactFingerprint } from "../../src/features/contacts/lib/contactFingerprint";
import { createContact } from "../fakes/fakeContacts";
import { openTab, pressButton, pressControl } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";
import { createBirthdayEntries } from "./birthdayEntries";

const CONTACT = createContact(1, "Maria Delta");

function renderLinkedBirthday(date, fields) {
  const link = { contactId: CONTACT.id, contactFingerprint: createContactFingerprint(CONTACT) };
  const birthday = { name: "Maria Delta", day: 9, month: 1, ...link, ...fields };
  return renderApp({ date, contacts: [CONTACT], storedEntries: createBirthdayEntries([birthday]) });
}

async function openMenuOnBirthday() {
  await renderLinkedBirthday("2027-01-09");
  await pressButton(/^Maria Delta/);
  await pressButton("More options");
}

test("hides the birthday of an ignored contact from Today", async () => {
  await openMenuOnBirthday();
  await pressButton("Ignore this contact");
  expect(screen.queryByText("Maria Delta")).toBeNull();
});

test("keeps the birthday of an ignored contact in the Birthdays tab", async () => {
  await openMenuOnBirthday();
  await pressButton("Ignore this contact");
  await openTab("Birthdays");
  expect(screen.getByText("Maria Delta")).toBeOnTheScreen();
});

test("has one favourite switch for a birthday and its contact", async () => {
  await openMenuOnBirthday();
  await pressControl("switch", "Favourite");
  expect(screen.getByRole("switch", { name: "Favourite" })).toBeChecked();
});

test("takes the name day of a linked birthday from its contact", async () => {
  await renderLinkedBirthday("2027-05-03", { nameDayId: "giorgos.george" });
  expect(screen.queryByText("Maria Delta")).toBeNull();
});
