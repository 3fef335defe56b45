import { screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import { pressButton, pressControl } from "../helpers/actions";
import { restartApp } from "../helpers/renderApp";
import { openNameDetail, renderNameDetail } from "./searchActions";

test("shows the Latin and Greek forms of the tapped variant in English", async () => {
  await renderNameDetail("Γεώργιος");
  expect(screen.getByRole("heading", { name: "Georgios" })).toBeOnTheScreen();
  expect(screen.getByText("Γεώργιος")).toBeOnTheScreen();
});

test("lists the other variants", async () => {
  await renderNameDetail("Γεώργιος");
  expect(screen.getByText("Giorgos · Γιώργος")).toBeOnTheScreen();
});

test("explains a movable date", async () => {
  await renderNameDetail("Λάζαρος");
  expect(screen.getByText("Movable feast: 8 days before Easter.")).toBeOnTheScreen();
});

test("opens another feast of the name, which points back to the usual one", async () => {
  await renderNameDetail("Μαρία");
  await pressButton(/Sunday 21 November 2027/);
  expect(
    screen.getByRole("button", { name: /15 August 2027, the usual name day/ }),
  ).toBeOnTheScreen();
});

test("lists only the contacts of this name day", async () => {
  await renderNameDetail("Μαρία", { contacts: createContacts(["Maria Gym", "Nikos Gym"]) });
  expect(screen.getByRole("button", { name: /Gym/ })).toHaveAccessibleName(
    "Maria Gym, Matched automatically",
  );
});

test("lists a contact after it is linked", async () => {
  await renderNameDetail("Μαρία", { contacts: createContacts(["Μαμά"]) });
  await pressButton("Link contact");
  await pressButton(/^Μαμά/);
  expect(screen.getByRole("button", { name: "Μαμά, Your choice" })).toBeOnTheScreen();
});

test("undoes a link", async () => {
  await renderNameDetail("Μαρία", { contacts: createContacts(["Helen"]) });
  await pressButton("Link contact");
  await pressButton(/^Helen/);
  await pressButton("Undo");
  expect(screen.queryByText("Helen")).toBeNull();
});

test("keeps the main feast when a contact is linked to an extra one again", async () => {
  const services = await renderNameDetail("Μαρία", { contacts: createContacts(["Maria Gym"]) });
  await pressButton(/^Maria Gym/);
  await pressControl("checkbox", /21 Nov/);
  await restartApp(services);
  await openNameDetail("Μαρία");
  await pressButton(/Sunday 21 November 2027/);
  await pressButton("Link contact");
  await pressButton(/^Maria Gym/);
  await pressButton("Back");
  expect(screen.getByText("Contacts · 1")).toBeOnTheScreen();
});

test("reports a link that could not be saved", async () => {
  const { storage } = await renderNameDetail("Μαρία", { contacts: createContacts(["Μαμά"]) });
  await pressButton("Link contact");
  storage.startFailing();
  await pressButton(/^Μαμά/);
  expect(screen.getByText("Your change wasn’t saved. Try again.")).toBeOnTheScreen();
});

test("asks for the contacts permission from Link contact", async () => {
  await renderNameDetail("Μαρία", {
    contacts: createContacts(["Μαμά"]),
    contactsPermission: "undetermined",
  });
  await pressButton("Link contact");
  await pressButton("Allow contacts");
  expect(await screen.findByRole("button", { name: /^Μαμά/ })).toBeOnTheScreen();
});

test("opens the choices of a linked contact", async () => {
  await renderNameDetail("Μαρία", { contacts: createContacts(["Maria Gym"]) });
  await pressButton(/^Maria Gym/);
  expect(screen.getByText("Ignore")).toBeOnTheScreen();
});

test("renders only the first rows of hundreds of contacts", async () => {
  const names = Array.from({ length: 300 }, (_, index) => `Maria ${index}`);
  await renderNameDetail("Μαρία", { contacts: createContacts(names) });
  expect(screen.getByText("Contacts · 300")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Maria \d+$/).length).toBeLessThan(50);
});
