import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressControl, returnToApp, typeText } from "../helpers/actions";
import { restartApp } from "../helpers/renderApp";
import { fillNewBirthday, renderBirthdaysTab } from "./birthdayActions";

const BIRTHDAYS = [
  { name: "Νονά", day: 8, month: 1 },
  { name: "Ζωή", day: 29, month: 2, year: 1996 },
  { name: "Ελένη Δήμου", day: 9, month: 1, year: 1990 },
];

function listRowLabels() {
  return screen
    .getAllByRole("button", { name: /^(Νονά|Ζωή|Ελένη Δήμου),/ })
    .map(({ props }) => props.accessibilityLabel);
}

async function searchBirthdays(query) {
  await renderBirthdaysTab(BIRTHDAYS);
  await pressButton("Search birthdays");
  await typeText("Search birthdays", query);
}

async function openGreetMenu() {
  await renderBirthdaysTab(BIRTHDAYS);
  await pressButton(/^Ζωή,/);
  await pressButton("More options");
}

test("lists people by their next birthday, with an age only when there is a year", async () => {
  await renderBirthdaysTab(BIRTHDAYS);
  expect(listRowLabels()).toEqual([
    expect.stringMatching(/^Ελένη Δήμου, Birthday · turns 37/),
    "Ζωή, Sunday 28 February · turns 31, in 50 days",
    "Νονά, Saturday 8 January, in 364 days",
  ]);
});

test("adds the year to the heading of a month next year", async () => {
  await renderBirthdaysTab(BIRTHDAYS);
  expect(screen.getByRole("heading", { name: "January 2028" })).toBeOnTheScreen();
});

test.each(["Today", "Upcoming"])("shows a birthday on %s", async (tabName) => {
  await renderBirthdaysTab(BIRTHDAYS);
  await openTab(tabName);
  expect(screen.getByRole("button", { name: /^Ελένη Δήμου, Birthday/ })).toBeOnTheScreen();
});

test("keeps the date of a birthday after a change of time zone", async () => {
  const { clock } = await renderBirthdaysTab(BIRTHDAYS);
  clock.setTimeZone("America/Los_Angeles");
  await returnToApp();
  expect(listRowLabels()).toContain("Ελένη Δήμου, Saturday 9 January · turns 37, tomorrow");
});

test("keeps an added birthday after a restart", async () => {
  const services = await renderBirthdaysTab([]);
  await fillNewBirthday({ name: "Νονά", day: "10", month: "January" });
  await pressButton("Save");
  await restartApp(services);
  await openTab("Birthdays");
  expect(listRowLabels()).toEqual(["Νονά, Sunday 10 January, tomorrow"]);
});

test("finds a Greek name by Latin letters", async () => {
  await searchBirthdays("dimou");
  expect(listRowLabels()).toEqual([expect.stringMatching(/^Ελένη Δήμου/)]);
});

test("says when a search finds nobody", async () => {
  await searchBirthdays("xyz");
  expect(screen.getByText("Nobody by that name")).toBeOnTheScreen();
});

test("lists everyone again when the search closes", async () => {
  await searchBirthdays("xyz");
  await pressButton("Close search");
  expect(listRowLabels()).toHaveLength(3);
});

test("opens the form from the Greet sheet", async () => {
  await openGreetMenu();
  await pressButton("Edit birthday");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ζωή");
});

test("marks a favourite from the Greet sheet", async () => {
  await openGreetMenu();
  await pressControl("switch", "Favourite");
  expect(screen.getByRole("switch", { name: "Favourite" })).toBeChecked();
});

test("offers recovery, not an empty list, when the stored birthdays are damaged", async () => {
  await renderBirthdaysTab([], { storedEntries: { birthdays: "{" } });
  expect(screen.getByRole("button", { name: "Recover data" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add birthday" })).toBeNull();
});

test("shows the list when a failed read is retried", async () => {
  const { storage } = await renderBirthdaysTab(BIRTHDAYS, { failingServices: ["storage"] });
  storage.stopFailing();
  await pressButton("Try again");
  expect(listRowLabels()).toHaveLength(3);
});
