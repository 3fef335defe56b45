import { screen } from "@testing-library/react-native";

import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContacts } from "../fakes/fakeContacts";
import { advanceTime, openTab, pressButton, typeText } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

test("a reminder set one minute ahead lists the contact who celebrates today", async () => {
  const { notifications } = await renderApp({
    date: "2027-01-17",
    time: "09:00",
    contacts: createContacts(["Antonis Karras"]),
  });
  await openTab("Settings");
  await pressButton("Time, 08:00");
  await typeText("Hour", "09");
  await typeText("Minute", "01");
  await pressButton("Save");
  await advanceTime(60_000);

  expect(notifications.listDelivered()).toMatchObject([
    { date: "2027-01-17", time: "09:01", body: "Antonis Karras (name day)" },
  ]);
});

test("two birthdays each get their own reminder after a single launch", async () => {
  const { clock, notifications } = await renderApp({
    date: "2027-01-09",
    storedEntries: createBirthdayEntries([
      { name: "Eleni", day: 10, month: 1, year: 1990 },
      { name: "Nikos", day: 20, month: 3 },
    ]),
  });
  await advanceTime(1000);
  screen.unmount();
  clock.setNow(new Date("2028-01-09T22:00:00Z"));

  expect(notifications.listDelivered()).toMatchObject([
    { date: "2027-01-10", time: "08:00", body: "Eleni (birthday, turns 37)" },
    { date: "2027-03-20", time: "08:00", body: "Nikos (birthday)" },
  ]);
});
