import { fireEvent, screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import { openTab, pressButton, typeText } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";
import { getLastSmsBody, greetPerson } from "./greetActions";

const FIELD_LABEL = "Greeting text";
const FIRST_TEMPLATE = /^Happy name day/;
const ADD_BUTTON = "Add a name day greeting";

async function openTemplates(buttonName, settings = {}) {
  const services = await renderApp({
    date: "2027-01-17",
    contacts: createContacts(["Antonis Karras"]),
    storedEntries: { settings: JSON.stringify({ formatVersion: 1, value: settings }) },
  });
  await openTab("Settings");
  await pressButton(/^Greeting templates/);
  await pressButton(buttonName);
  return services;
}

async function saveText(text) {
  await typeText(FIELD_LABEL, text);
  await pressButton("Save");
}

test("sends an edited template with its symbols and emoji intact", async () => {
  const services = await openTemplates(FIRST_TEMPLATE);
  await saveText("Υγεία & χαρά 100% {name} #1 🎉");
  await restartApp(services);
  await greetPerson("Antonis Karras", "SMS");
  expect(getLastSmsBody(services)).toBe("Υγεία & χαρά 100% Αντώνη #1 🎉");
});

test("counts an added template in Settings", async () => {
  await openTemplates("Add a birthday greeting");
  await saveText("Cheers!");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Greeting templates, 7" })).toBeOnTheScreen();
});

test("previews the name that is inserted at the cursor", async () => {
  await openTemplates(ADD_BUTTON);
  await typeText(FIELD_LABEL, "Cheers,!");
  fireEvent(screen.getByLabelText(FIELD_LABEL), "selectionChange", {
    nativeEvent: { selection: { start: 7, end: 7 } },
  });
  await pressButton("Insert the name");
  expect(screen.getByText("Cheers, Giorgo!")).toBeOnTheScreen();
});

test("rejects a blank template", async () => {
  await openTemplates(ADD_BUTTON);
  await saveText("  ");
  expect(screen.getByText("Write a greeting first.")).toBeOnTheScreen();
});

test("asks before typed text is discarded", async () => {
  await openTemplates(ADD_BUTTON);
  await typeText(FIELD_LABEL, "Cheers");
  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByDisplayValue("Cheers")).toBeOnTheScreen();
});

test("keeps the text when saving fails", async () => {
  const { storage } = await openTemplates(ADD_BUTTON);
  storage.startFailing(["setItem"]);
  await saveText("Cheers");
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Cheers")).toBeOnTheScreen();
});

test("deletes a template, with undo", async () => {
  await openTemplates(FIRST_TEMPLATE);
  await pressButton("Delete");
  expect(screen.queryByText(FIRST_TEMPLATE)).toBeNull();
  await pressButton("Undo");
  expect(screen.getByText(FIRST_TEMPLATE)).toBeOnTheScreen();
});

test("keeps the last template of an occasion", async () => {
  await openTemplates("Cheers", { greetingTemplates: ["Cheers"] });
  await pressButton("Delete");
  expect(screen.getByText(/Add another greeting/)).toBeOnTheScreen();
});

test("restores the default templates", async () => {
  await openTemplates("Restore defaults", { greetingTemplates: ["Cheers"] });
  await pressButton("Restore");
  expect(screen.getByText(FIRST_TEMPLATE)).toBeOnTheScreen();
});

test("offers no editing while the stored templates cannot be read", async () => {
  await renderApp({ storedEntries: { settings: "{" } });
  await openTab("Settings");
  await pressButton(/^Greeting templates/);
  expect(screen.getByText(/couldn’t read your greetings/)).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_TEMPLATE)).toBeNull();
});
