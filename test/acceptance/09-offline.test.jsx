import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContacts } from "../fakes/fakeContacts";
import { openTab } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

const requestNetwork = jest.fn(() => {
  throw new TypeError("Network request failed");
});

beforeAll(() => {
  onlineManager.setOnline(false);
  Object.assign(globalThis, {
    fetch: requestNetwork,
    WebSocket: requestNetwork,
    XMLHttpRequest: requestNetwork,
  });
});

test.each([
  ["Today", "Antonis Karras"],
  ["Upcoming", "8anasis"],
  ["Holidays", "Sunday 2 May 2027"],
  ["Birthdays", "Eleni"],
  ["Settings", "Theme"],
])(
  "renders the %s tab in airplane mode, with no error and no network call",
  async (tabName, expectedText) => {
    const { crashReporter } = await renderApp({
      date: "2027-01-17",
      contacts: createContacts(["Antonis Karras", "8anasis"]),
      storedEntries: createBirthdayEntries([{ name: "Eleni", day: 5, month: 3 }]),
    });
    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(crashReporter.getReportedErrors()).toEqual([]);
    expect(requestNetwork).not.toHaveBeenCalled();
  },
);
