import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

test("shows Clean Monday 2026 on 23 February", async () => {
  await renderApp({ date: "2025-01-10" });
  await openTab("Holidays");
  await pressButton("Next year");
  expect(screen.getByLabelText(/^Clean Monday, Monday 23 February 2026/)).toHaveTextContent(
    /^23FebClean MondayMonday/,
  );
});
