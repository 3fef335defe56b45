import { screen } from "@testing-library/react-native";

import { readBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { createContact } from "../fakes/fakeContacts";
import { pressButton, pressControl, typeText } from "../helpers/actions";
import { openEditForm, renderBirthdaysTab } from "./birthdayActions";

const CONTACTS = [
  createContact(1, "Eleni", { birthday: { day: 5, month: 1, year: 1990 } }),
  createContact(2, "Nikos", { birthday: { day: 14, month: 10, year: 1604 } }),
  createContact(3, "Sofia"),
];

async function openPreview({ birthdays = [], ...options } = {}) {
  const services = await renderBirthdaysTab(birthdays, { contacts: CONTACTS, ...options });
  await pressButton("Add from contacts");
  return services;
}

test("previews the contacts that have a birthday", async () => {
  await openPreview();
  expect(screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel)).toEqual([
    "Eleni, 5 January 1990",
    "Nikos, 14 October",
  ]);
});

test("adds only the selected people", async () => {
  const { storage } = await openPreview();
  await pressControl("checkbox", /^Nikos/);
  await pressButton("Add 1 birthday");
  expect(await readBirthdays(storage)).toMatchObject([{ name: "Eleni", day: 5, month: 1 }]);
});

test("returns to the list with the added people", async () => {
  await openPreview();
  await pressButton("Add 2 birthdays");
  expect(screen.getByText("2 birthdays added")).toBeOnTheScreen();
  expect(screen.getByText("Wed 5 Jan · turns 38")).toBeOnTheScreen();
});

test("disables adding when nobody is selected", async () => {
  await openPreview();
  await pressButton("Select none");
  expect(screen.getByRole("button", { name: "Add 0 birthdays" })).toBeDisabled();
});

test("offers nobody on a second run after a rename", async () => {
  await openPreview();
  await pressButton("Add 2 birthdays");
  await openEditForm("Eleni");
  await typeText("Name", "Godmother");
  await pressButton("Save");
  await pressButton("Add from contacts");
  expect(screen.getByText("You have them all")).toBeOnTheScreen();
});

test("leaves a possible duplicate unselected", async () => {
  await openPreview({ birthdays: [{ name: "Lena", day: 5, month: 1, phone: "6900000001" }] });
  expect(screen.getByRole("checkbox", { name: /may be “Lena”/ })).not.toBeChecked();
});

test("keeps the preview when the write fails", async () => {
  const { storage } = await openPreview();
  storage.startFailing(["setItem"]);
  await pressButton("Add 2 birthdays");
  expect(screen.getByText("Your change wasn’t saved. Try again.")).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
});

test("says when no contact has a birthday", async () => {
  await openPreview({ contacts: [createContact(3, "Sofia")] });
  expect(screen.getByText("No birthdays in your contacts")).toBeOnTheScreen();
});

test("shows the preview after permission is granted", async () => {
  await openPreview({ contactsPermission: "undetermined" });
  await pressButton("Allow contacts");
  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
});

test("shows the preview when a failed read of the dates is retried", async () => {
  const { contacts } = await renderBirthdaysTab([], { contacts: CONTACTS });
  contacts.startFailing(["listBirthdays"]);
  await pressButton("Add from contacts");
  contacts.stopFailing();
  await pressButton("Try again");
  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
});
