import { screen } from "@testing-library/react-native";

import { DATA_VERSION } from "../../src/features/calendar/lib/nameDays";
import { openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

async function openAbout() {
  await renderApp();
  await openTab("Settings");
  await pressButton(/About Rodi/);
}

test("shows the version of the calendar data", async () => {
  await openAbout();
  expect(screen.getByLabelText(`Calendar data version, ${DATA_VERSION}`)).toBeOnTheScreen();
});

test("names the operating system backup in the privacy note", async () => {
  await openAbout();
  expect(screen.getByText(/Google or iCloud backup/)).toBeOnTheScreen();
});
