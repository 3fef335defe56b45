import { screen } from "@testing-library/react-native";

import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContacts } from "../fakes/fakeContacts";
import { pressButton } from "../helpers/actions";
import { listResultLabels, renderSearch, selectYear, typeQuery } from "./searchActions";

test("starts with the common names that celebrate next", async () => {
  await renderSearch("", { date: "2027-12-05" });
  expect(listResultLabels()[0]).toMatch(/^Nikos · Νίκος, Monday 6 December 2027/);
});

test("shows next year's date for a feast that has passed", async () => {
  await renderSearch("γιωργ", { date: "2027-11-10" });
  expect(listResultLabels()[0]).toMatch(/Sunday 23 April 2028/);
});

test("shows the past date when the current year is selected", async () => {
  await renderSearch("γιωργ", { date: "2027-11-10" });
  await selectYear(2027);
  expect(listResultLabels()[0]).toMatch(/Monday 3 May 2027/);
});

test("carries the selected year into Name Detail", async () => {
  await renderSearch("γιωργ");
  await selectYear(2030);
  await pressButton(/^Giorgos · Γιώργος/);
  expect(screen.getByText("29 April 2030")).toBeOnTheScreen();
});

test("opens the Greet sheet of a contact found in the other alphabet", async () => {
  await renderSearch("καρρας", { contacts: createContacts(["Antonis Karras"]) });
  await pressButton(/^Antonis Karras, Sunday 17 January 2027/);
  expect(screen.getByRole("button", { name: /^SMS/ })).toBeOnTheScreen();
});

test("finds a birthday with the age of the selected year", async () => {
  const storedEntries = createBirthdayEntries([{ name: "Νονά", day: 29, month: 2, year: 1960 }]);
  await renderSearch("Νονά", { storedEntries });
  await selectYear(2030);
  expect(listResultLabels()).toContain("Νονά, Thursday 28 February 2030, Birthday · turns 70");
});

test("reveals the remaining results of a section", async () => {
  await renderSearch("μαρ");
  const countNames = () => listResultLabels().filter((label) => / · Μαρ/.test(label)).length;
  const collapsedCount = countNames();
  await pressButton("Show more, Names");
  expect(countNames()).toBeGreaterThan(collapsedCount);
});

test("gives the date of All Saints when nothing is found", async () => {
  await renderSearch("Zzyzx");
  expect(screen.getByText("No celebration found.")).toBeOnTheScreen();
  expect(screen.getByText(/All Saints: Sunday 27 June 2027/)).toBeOnTheScreen();
});

test("says that contacts could not be read when nothing is found", async () => {
  await renderSearch("Zzyzx", { failingServices: ["contacts"] });
  expect(screen.getByText("Your contacts couldn’t be read.")).toBeOnTheScreen();
});

test("opens a near spelling in Name Detail", async () => {
  await renderSearch("Δημήρτης");
  await pressButton("Dimitris");
  expect(screen.getByText("26 October 2027")).toBeOnTheScreen();
});

test.each([
  ["10,000 characters", "ξψ".repeat(5000)],
  ["regular-expression symbols", "(.*[+?\\^$"],
])("keeps working after a query of %s", async (_, query) => {
  await renderSearch(query);
  expect(screen.getByText("No celebration found.")).toBeOnTheScreen();
  await typeQuery("George");
  expect(listResultLabels()[0]).toMatch(/St George/);
});

test("shows everything on a date picked from the month grid", async () => {
  await renderSearch("", { contacts: createContacts(["Fotis Gym"]) });
  await pressButton("By date");
  await pressButton(/^Wednesday 6 January/);
  expect(screen.getByText("Holiday · Epiphany")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Fotis" })).toBeOnTheScreen();
  expect(screen.getByText("Fotis Gym")).toBeOnTheScreen();
});

test("opens the month grid in the selected year", async () => {
  await renderSearch("");
  await selectYear(2031);
  await pressButton("By date");
  expect(screen.getByRole("button", { name: "January 2031" })).toBeOnTheScreen();
});

test("opens the date of a holiday result", async () => {
  await renderSearch("ochi");
  await pressButton(/^Ochi Day/);
  expect(screen.getByRole("button", { name: /^Thursday 28 October/ })).toBeSelected();
});
