import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressControl, returnToApp } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

async function openLogAfterFailedRead({ isReportingEnabled }) {
  const onActivity = jest.fn();
  const { contacts } = await renderApp({ onActivity });
  await openTab("Settings");
  if (isReportingEnabled) {
    await pressControl("switch", /Crash reporting/);
  }
  contacts.startFailing(["listContacts"]);
  await returnToApp();
  await pressButton("Error log");
  return { onActivity };
}

test("logs no failure while crash reporting is off", async () => {
  await openLogAfterFailedRead({ isReportingEnabled: false });
  expect(screen.getByText("No errors logged")).toBeOnTheScreen();
});

test("shows a failed service call in the log", async () => {
  await openLogAfterFailedRead({ isReportingEnabled: true });
  expect(screen.getByText("Saturday 9 January · 09:00")).toBeOnTheScreen();
});

test("shares the log as text", async () => {
  const { onActivity } = await openLogAfterFailedRead({ isReportingEnabled: true });
  await pressButton("Share");
  expect(onActivity).toHaveBeenLastCalledWith(expect.stringMatching(/2027-01-09T07:00\S+ Error/));
});

test("clears the log", async () => {
  await openLogAfterFailedRead({ isReportingEnabled: true });
  await pressButton("Clear log");
  expect(screen.getByText("No errors logged")).toBeOnTheScreen();
});
