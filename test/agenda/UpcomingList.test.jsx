import { screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import { openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

test("lists a contact who celebrates in the coming days", async () => {
  await renderApp({ date: "2027-01-15", contacts: createContacts(["8anasis"]) });
  await openTab("Upcoming");
  expect(screen.getByText("8anasis")).toBeOnTheScreen();
});

test("labels the start of the next month", async () => {
  await renderApp({ date: "2027-01-28" });
  await openTab("Upcoming");
  expect(screen.getByText("February")).toBeOnTheScreen();
});

test("reveals the remaining celebrants of a busy day", async () => {
  const names = Array.from({ length: 9 }, (_, index) => `Giannis ${index + 1}`);
  await renderApp({ date: "2027-01-05", contacts: createContacts(names) });
  await openTab("Upcoming");
  await pressButton("+3 more");
  expect(screen.getAllByText(/^Giannis \d$/)).toHaveLength(9);
});

test("opens Name Detail from a name in a row", async () => {
  await renderApp({ date: "2027-01-15" });
  await openTab("Upcoming");
  await pressButton("Thanasis");
  expect(screen.getByText("18 January 2027")).toBeOnTheScreen();
});

test("heads each row with its full date for screen readers", async () => {
  await renderApp({ date: "2027-01-15" });
  await openTab("Upcoming");
  expect(screen.getByRole("heading", { name: "Today, Friday 15 January" })).toBeOnTheScreen();
});
