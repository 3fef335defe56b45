import { screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import { advanceTime, pressButton, returnToApp } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

const GEORGE_SPELLINGS = ["Giorgos P.", "ΓΙΩΡΓΟΣ", "Γιωργος"];

test("shows the date in the device language", async () => {
  await renderApp({ date: "2027-01-07", language: "el" });
  expect(screen.getByRole("heading", { name: "7 Ιανουαρίου" })).toBeOnTheScreen();
});

test("shows the day's saint", async () => {
  await renderApp({ date: "2027-01-17" });
  expect(screen.getByText(/St Anthony the Great/)).toBeOnTheScreen();
});

test("shows a public holiday", async () => {
  await renderApp({ date: "2027-03-15" });
  expect(screen.getByText("Holiday · Clean Monday")).toBeOnTheScreen();
});

test.each(GEORGE_SPELLINGS)("lists %s on the moved feast of St George", async (name) => {
  await renderApp({ date: "2027-05-03", contacts: createContacts(GEORGE_SPELLINGS) });
  expect(screen.getByText(name)).toBeOnTheScreen();
});

test("lists no George on 23 April when the feast has moved", async () => {
  await renderApp({ date: "2027-04-23", contacts: createContacts(GEORGE_SPELLINGS) });
  expect(screen.getByText("None of your people celebrate today.")).toBeOnTheScreen();
});

test("expands the next 7 days in place", async () => {
  await renderApp({ date: "2027-01-17", contacts: createContacts(["8anasis"]) });
  expect(screen.queryByText("8anasis")).toBeNull();
  await pressButton(/Next 7 days/);
  expect(screen.getByText("8anasis")).toBeOnTheScreen();
});

test("rolls the date over at midnight", async () => {
  await renderApp({ date: "2027-01-06", time: "23:59" });
  await advanceTime(60_000);
  expect(screen.getByRole("heading", { name: "7 January" })).toBeOnTheScreen();
});

test("rolls the date over on return to the app", async () => {
  const { clock } = await renderApp({ date: "2027-01-06" });
  clock.setNow(new Date("2027-01-08T10:00:00Z"));
  await returnToApp();
  expect(screen.getByRole("heading", { name: "8 January" })).toBeOnTheScreen();
});

test("follows a change of time zone", async () => {
  const { clock } = await renderApp({ date: "2027-01-06", time: "20:00" });
  clock.setTimeZone("Australia/Melbourne");
  await returnToApp();
  expect(screen.getByRole("heading", { name: "7 January" })).toBeOnTheScreen();
});

test("opens Name Detail from a headline name", async () => {
  await renderApp({ date: "2027-01-17" });
  await pressButton("Antonia");
  expect(screen.getByRole("button", { name: "Link contact" })).toBeOnTheScreen();
});

test("reveals the day's other names", async () => {
  await renderApp({ date: "2027-01-17" });
  await pressButton(/more names/);
  expect(screen.getByRole("button", { name: "Tonia" })).toBeOnTheScreen();
});

test("leads with the feast on a day without names", async () => {
  await renderApp({ date: "2027-01-04" });
  expect(screen.getByText("Synaxis of the Seventy Apostles")).toBeOnTheScreen();
});

test("says on a quiet day when the next celebration is", async () => {
  await renderApp({ date: "2027-01-17", contacts: createContacts(["8anasis"]) });
  expect(screen.getByText(/Someone you know celebrates tomorrow/)).toBeOnTheScreen();
});
