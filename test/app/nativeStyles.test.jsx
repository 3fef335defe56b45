import { screen } from "@testing-library/react-native";

import palettes from "../../src/shared/styles/palettes.json";
import { openTab, pressButton, pressControl } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

test("resolves a text variant to native styles", async () => {
  await renderApp();
  expect(screen.getByRole("heading", { name: "9 January" })).toHaveStyle({
    color: palettes.light.textPrimary,
    fontFamily: "Commissioner_700Bold",
    fontSize: 24,
    lineHeight: 30,
  });
});

test("recolours text when the dark theme is chosen", async () => {
  await renderApp();
  await openTab("Settings");
  await pressButton(/Theme/);
  await pressControl("radio", "Dark");
  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: palettes.dark.textPrimary,
  });
});
