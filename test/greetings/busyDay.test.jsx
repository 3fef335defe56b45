import { screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import version1Records from "../fixtures/greetingRecordsVersion1.json";
import { pressButton, pressControl } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";
import { getLastSmsBody, greetPerson } from "./greetActions";

/** Marks "Giannis 100" as greeted on 7 January. */
const storedEntries = { greetingRecords: JSON.stringify(version1Records) };

function renderBusyDay({ contactCount = 40, ...options } = {}) {
  const names = Array.from({ length: contactCount }, (_, index) => `Giannis ${100 + index}`);
  return renderApp({ date: "2027-01-07", contacts: createContacts(names), ...options });
}

function listVisibleNames() {
  return screen.queryAllByText(/^Giannis \d+$/).map((element) => element.props.children);
}

test("counts the greeted among 40 celebrants, also after a restart", async () => {
  const services = await renderBusyDay();
  await greetPerson("Giannis 100", "SMS");
  await greetPerson("Giannis 101", "Call");
  await restartApp(services);
  expect(screen.getByText("Greeted 2 of 40")).toBeOnTheScreen();
});

test("reads a row as person, occasion, date and mark", async () => {
  await renderBusyDay({ storedEntries });
  const name = "Giannis 100, Name day · Giannis, Thursday 7 January, Greeted";
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("undoes the greeted mark", async () => {
  await renderBusyDay();
  await greetPerson("Giannis 100", "SMS", "Undo");
  expect(screen.getByText("Greeted 0 of 40")).toBeOnTheScreen();
});

test.each([
  ["sets", "Giannis 101", "Greeted 2 of 40"],
  ["clears", "Giannis 100", "Greeted 0 of 40"],
])("%s the mark from the menu", async (_action, name, expected) => {
  const services = await renderBusyDay({ storedEntries });
  await greetPerson(name, "More options");
  await pressControl("switch", "Greeted");
  await restartApp(services);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("lists a favourite first", async () => {
  const services = await renderBusyDay();
  await greetPerson("Giannis 105", "More options");
  await pressControl("switch", "Favourite");
  await restartApp(services);
  expect(listVisibleNames()[0]).toBe("Giannis 105");
});

test("keeps the chosen template for the next person", async () => {
  const services = await renderBusyDay();
  await greetPerson("Giannis 100", /^Chronia polla/, "SMS");
  await greetPerson("Giannis 101", "SMS");
  expect(getLastSmsBody(services)).toBe("Chronia polla, Gianni! Enjoy your name day.");
});

test("says when the mark could not be saved", async () => {
  const { storage } = await renderBusyDay();
  storage.startFailing(["setItem"]);
  await greetPerson("Giannis 100", "SMS");
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
});

test("says when the marks cannot be read", async () => {
  await renderBusyDay({ storedEntries: { greetingRecords: "{" } });
  expect(screen.getByText(/couldn’t read whom/)).toBeOnTheScreen();
});

describe("on the next day", () => {
  const date = "2027-01-08";

  test("collapses those who were not greeted into one row", async () => {
    await renderBusyDay({ date, storedEntries });
    expect(screen.getByText("39 people still to greet")).toBeOnTheScreen();
    expect(listVisibleNames()).toEqual([]);
  });

  test("removes a person who is greeted late", async () => {
    await renderBusyDay({ date, contactCount: 2 });
    await pressButton(/From yesterday/);
    await greetPerson("Giannis 100", "SMS");
    expect(listVisibleNames()).toEqual(["Giannis 101"]);
  });

  test("expands hundreds a page at a time", async () => {
    await renderBusyDay({ date, contactCount: 300 });
    await pressButton(/From yesterday/);
    expect(listVisibleNames()).toHaveLength(20);
    await pressButton("Show more (280)");
    expect(listVisibleNames()).toHaveLength(60);
  });

  test("shows no row when everyone was greeted", async () => {
    await renderBusyDay({ date, storedEntries, contactCount: 1 });
    expect(screen.queryByText("From yesterday")).toBeNull();
  });
});
