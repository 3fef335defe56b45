import { screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import { advanceTime, pressButton, returnToApp } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";

function renderWithCelebrant(options) {
  return renderApp({
    date: "2027-01-17",
    contacts: createContacts(["Antonis Karras"]),
    ...options,
  });
}

test("shows no permission prompt before a tap", async () => {
  const { contacts } = await renderWithCelebrant({ contactsPermission: "undetermined" });
  expect(contacts.getPromptCount()).toBe(0);
});

test("lists celebrants once the card's request is granted", async () => {
  await renderWithCelebrant({ contactsPermission: "undetermined" });
  await pressButton("Allow contacts");
  expect(screen.getByText("Antonis Karras")).toBeOnTheScreen();
});

test("keeps a dismissed card away after a restart", async () => {
  const services = await renderWithCelebrant({ contactsPermission: "undetermined" });
  await pressButton("Not now");
  await restartApp(services);
  expect(screen.queryByText("See who celebrates")).toBeNull();
});

test("leads to the system settings when access is blocked", async () => {
  const { linking } = await renderWithCelebrant({ contactsPermission: "blocked" });
  await pressButton("Open settings");
  expect(linking.getSystemSettingsOpenCount()).toBe(1);
});

test("hides contacts when permission is revoked", async () => {
  const { contacts } = await renderWithCelebrant();
  contacts.setPermission("denied");
  await returnToApp();
  expect(screen.queryByText("Antonis Karras")).toBeNull();
});

test("recovers from a failed read with a retry", async () => {
  const { contacts } = await renderWithCelebrant({ failingServices: ["contacts"] });
  contacts.stopFailing();
  await pressButton(/Try again/);
  expect(screen.getByText("Antonis Karras")).toBeOnTheScreen();
});

test("shows the stored matches when a later read fails", async () => {
  const services = await renderWithCelebrant();
  services.contacts.startFailing(["listContacts"]);
  await restartApp(services);
  expect(screen.getByText("Antonis Karras")).toBeOnTheScreen();
});

test("lists a contact that is added while the app is open", async () => {
  const { contacts } = await renderWithCelebrant();
  contacts.setContacts(createContacts(["Antonis Karras", "Θεία Τόνια"]));
  await advanceTime(3000);
  expect(screen.getByText("Θεία Τόνια")).toBeOnTheScreen();
});
