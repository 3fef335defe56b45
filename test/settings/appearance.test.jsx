import { screen } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { openTab, pressButton, pressControl } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";

async function selectOption(rowName, optionName) {
  await openTab("Settings");
  await pressButton(rowName);
  await pressControl("radio", optionName);
}

test("applies a language at once", async () => {
  await renderApp();
  await selectOption(/Language/, "Ελληνικά");
  expect(screen.getByRole("heading", { name: "Ρυθμίσεις" })).toBeOnTheScreen();
});

test("keeps a language after a restart", async () => {
  const services = await renderApp();
  await selectOption(/Language/, "Ελληνικά");
  await restartApp(services);
  expect(screen.getByRole("tab", { name: "Σήμερα" })).toBeOnTheScreen();
});

test("applies a theme to the native appearance", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp();
  await selectOption(/Theme/, "Dark");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("says when a change could not be saved", async () => {
  const { storage } = await renderApp();
  storage.startFailing(["setItem"]);
  await selectOption(/Theme/, "Dark");
  expect(screen.getByRole("alert")).toHaveTextContent(/wasn’t saved/);
});
