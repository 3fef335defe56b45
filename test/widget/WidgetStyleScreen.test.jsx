import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

async function openStyleScreen(options) {
  await renderApp(options);
  await openTab("Settings");
  await pressButton("Widget, A");
}

test("shows the chosen style in Settings", async () => {
  await openStyleScreen();
  await pressButton("Style B");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Widget, B" })).toBeOnTheScreen();
});

test("asks the launcher to add the widget", async () => {
  const onActivity = jest.fn();
  await openStyleScreen({ onActivity });
  await pressButton("Add to home screen");
  expect(onActivity).toHaveBeenCalledWith("Asked the launcher to add the widget");
});

test("explains how to add the widget when the launcher cannot", async () => {
  await openStyleScreen({ canPinWidget: false });
  await pressButton("Add to home screen");
  expect(screen.getByText(/tap Widgets and choose Rodi/)).toBeOnTheScreen();
});

test("hides the setting on iOS", async () => {
  await renderApp({ platform: "ios" });
  await openTab("Settings");
  expect(screen.queryByText("Widget")).toBeNull();
});
