import { screen } from "@testing-library/react-native";

import { readBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { createContactFingerprint } from "../../src/features/contacts/lib/contactFingerprint";
import { createContact } from "../fakes/fakeContacts";
import { openTab, pressButton, typeText } from "../helpers/actions";
import { fillNewBirthday, openEditForm, renderBirthdaysTab } from "./birthdayActions";

const CONTACT = createContact(1, "Eleni Dimou");
const LINK = { contactId: "1", contactFingerprint: createContactFingerprint(CONTACT) };
const GODMOTHER = { name: "Godmother", day: 5, month: 3 };

async function linkContact() {
  const services = await renderBirthdaysTab([GODMOTHER], { contacts: [CONTACT] });
  await openEditForm("Godmother");
  await pressButton(/^Link to a contact/);
  await pressButton(/^Eleni Dimou/);
  return services;
}

test("fills the name and phone from a linked contact", async () => {
  await linkContact();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Eleni Dimou");
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("690 000 0001");
});

test("restores a name that the contact replaced on undo", async () => {
  await linkContact();
  await pressButton("Undo");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Godmother");
});

test("stores the contact link", async () => {
  const { storage } = await linkContact();
  await pressButton("Save");
  expect(await readBirthdays(storage)).toMatchObject([LINK]);
});

test("removes the contact link", async () => {
  const { storage } = await renderBirthdaysTab([{ ...GODMOTHER, ...LINK }], {
    contacts: [CONTACT],
  });
  await openEditForm("Godmother");
  await pressButton("Remove the contact link");
  await pressButton("Save");
  expect(await readBirthdays(storage)).toMatchObject([
    { contactId: null, contactFingerprint: null },
  ]);
});

test.each([
  ["permission is revoked", { contacts: [CONTACT], contactsPermission: "blocked" }],
  ["the contact is not on the phone", { contacts: [] }],
])("keeps the stored link through an edit while %s", async (_description, options) => {
  const { storage } = await renderBirthdaysTab([{ ...GODMOTHER, ...LINK }], options);
  await openEditForm("Godmother");
  await typeText("Day", "6");
  await pressButton("Save");
  expect(await readBirthdays(storage)).toMatchObject([{ ...LINK, day: 6 }]);
});

test("stores the new id of a linked contact", async () => {
  const contacts = [{ ...CONTACT, id: "77" }];
  const { storage } = await renderBirthdaysTab([{ ...GODMOTHER, ...LINK }], { contacts });
  expect(await readBirthdays(storage)).toMatchObject([{ contactId: "77" }]);
});

test("shows a person on the name day that was suggested from the name", async () => {
  await renderBirthdaysTab([], { date: "2027-01-17" });
  await fillNewBirthday({ name: "Θείος Αντώνης", day: "5", month: "March" });
  await pressButton("Add name day Antonis · 17 Jan");
  await pressButton("Save");
  await openTab("Today");
  expect(screen.getByRole("button", { name: /^Θείος Αντώνης, Name day/ })).toBeOnTheScreen();
});

test("stores no name day unless the suggestion is accepted", async () => {
  const { storage } = await renderBirthdaysTab([]);
  await fillNewBirthday({ name: "Antonis", day: "5", month: "March" });
  await pressButton("Save");
  expect(await readBirthdays(storage)).toMatchObject([{ nameDayId: null }]);
});

test("takes a name day from the picker", async () => {
  await renderBirthdaysTab([GODMOTHER]);
  await openEditForm("Godmother");
  await pressButton(/^Name day/);
  await typeText(/^Search/, "Varvara");
  await pressButton(/^Varvara.*4 Dec/);
  expect(screen.getByRole("button", { name: "Name day, Varvara · 4 Dec" })).toBeOnTheScreen();
});
