import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, openTab, pressButton, pressControl, typeText } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";
import { createBirthdayEntries } from "./birthdayEntries";

/** Starts the app with stored `birthdays` on the Birthdays tab, and returns its services. */
export async function renderBirthdaysTab(birthdays, options) {
  const services = await renderApp({ storedEntries: createBirthdayEntries(birthdays), ...options });
  await openTab("Birthdays");
  return services;
}

/** Opens an empty form and fills it in. `month` is the English name. */
export async function fillNewBirthday({ name, day, month, year = "", phone = "" }) {
  await pressButton("Add birthday");
  await typeText("Name", name);
  await typeText("Day", day);
  await pressButton("Month");
  await pressControl("radio", month);
  await typeText("Year", year);
  await typeText("Phone", phone);
}

export async function openEditForm(name) {
  fireEvent(screen.getByRole("button", { name: new RegExp(`^${name},`) }), "longPress");
  await advanceTime();
}
