import { screen } from "@testing-library/react-native";

import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContact } from "../fakes/fakeContacts";
import { openTab, pressButton, pressControl } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";
import { getLastSmsBody, greetPerson } from "./greetActions";

const NAME = "Antonis Karras";
const phoneNumbers = [
  { number: "210 000 0002", label: "faxWork" },
  { number: "690 000 0001", label: "mobile" },
];

function renderNameDay(options) {
  return renderApp({
    date: "2027-01-17",
    contacts: [createContact(1, NAME, { phoneNumbers })],
    ...options,
  });
}

test("calls the mobile number by default", async () => {
  const { linking } = await renderNameDay();
  await greetPerson(NAME, "Call");
  expect(linking.getOpenedUrls()).toEqual(["tel:6900000001"]);
});

test("calls the chosen number", async () => {
  const { linking } = await renderNameDay();
  await greetPerson(NAME);
  await pressControl("radio", /Fax/);
  await pressButton("Call");
  expect(linking.getOpenedUrls()).toEqual(["tel:2100000002"]);
});

test("texts the chosen template", async () => {
  const services = await renderNameDay();
  await greetPerson(NAME, /^Χρόνια πολλά/, "SMS");
  expect(getLastSmsBody(services)).toBe("Χρόνια πολλά, Αντώνη! Να χαίρεσαι τη γιορτή σου.");
});

test("offers only sharing for a person with no number", async () => {
  const { sharing } = await renderNameDay({
    contacts: [createContact(1, NAME, { phoneNumbers: [] })],
  });
  await greetPerson(NAME);
  expect(screen.queryByRole("button", { name: "SMS" })).toBeNull();
  await pressButton("Share the greeting");
  expect(sharing.getSharedTexts()).toEqual(["Happy name day, Antoni! Wishing you health and joy."]);
});

test.each(["Call", "SMS", "Share"])("%s sets the greeted mark", async (buttonName) => {
  await renderNameDay();
  await greetPerson(NAME, buttonName);
  expect(screen.getByText("Greeted 1 of 1")).toBeOnTheScreen();
});

test("a cancelled share sets no mark", async () => {
  const { storage } = await renderNameDay({ platform: "ios", shareResult: "cancelled" });
  await greetPerson(NAME, "Share");
  expect(storage.getEntries().greetingRecords).toBeUndefined();
});

test("explains an SMS that does not open, and sets no mark", async () => {
  const { storage } = await renderNameDay({ failingServices: ["linking"] });
  await greetPerson(NAME, "SMS");
  expect(screen.getByText(/couldn’t open an SMS/)).toBeOnTheScreen();
  expect(storage.getEntries().greetingRecords).toBeUndefined();
});

test("a greeting ahead of the date sets no mark", async () => {
  const { linking, storage } = await renderNameDay({ date: "2027-01-16" });
  await openTab("Upcoming");
  await greetPerson(NAME, "SMS");
  expect(linking.getOpenedUrls()).toHaveLength(1);
  expect(storage.getEntries().greetingRecords).toBeUndefined();
});

test("shows a loading state until the contacts are read", async () => {
  const services = await renderNameDay();
  services.contacts.listContacts = () => new Promise(() => {});
  await restartApp(services);
  await greetPerson(NAME);
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("finds the numbers when a failed contacts read is retried", async () => {
  const services = await renderNameDay();
  services.contacts.startFailing(["listContacts"]);
  await restartApp(services);
  services.contacts.stopFailing();
  await greetPerson(NAME, /Try again/);
  expect(screen.getByText("690 000 0001")).toBeOnTheScreen();
});

test("ignores a contact, with undo", async () => {
  await renderNameDay();
  await greetPerson(NAME, "More options", "Ignore this contact");
  expect(screen.queryByText(NAME)).toBeNull();
  await pressButton("Undo");
  expect(screen.getByText(NAME)).toBeOnTheScreen();
});

test("opens the feasts of a contact who celebrates on another day", async () => {
  await renderNameDay();
  await greetPerson(NAME, "More options", "Celebrates on another day");
  expect(screen.getByRole("checkbox", { name: /St Anthony the Great/ })).toBeChecked();
});

test("opens the form of a birthday from the menu", async () => {
  await renderNameDay({
    storedEntries: createBirthdayEntries([{ name: "Eleni", day: 17, month: 1 }]),
  });
  await greetPerson("Eleni", "More options", /^Edit/);
  expect(screen.getByDisplayValue("Eleni")).toBeOnTheScreen();
});
