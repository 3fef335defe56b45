import { screen } from "@testing-library/react-native";

import { openTab } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

test("shows Easter 2025 on Sunday 20 April after a fresh install", async () => {
  await renderApp({ date: "2025-01-10", contactsPermission: "undetermined" });
  await openTab("Holidays");
  expect(screen.getByText("Easter · in 100 days")).toBeOnTheScreen();
  expect(screen.getByText("Sunday 20 April 2025")).toBeOnTheScreen();
});
