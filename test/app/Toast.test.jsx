import { act, screen } from "@testing-library/react-native";

import { showToast } from "../../src/shared/stores/toastStore";
import { advanceTime, changeAppState } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

async function renderToast() {
  await renderApp();
  act(() => showToast("Saved"));
}

test("hides a toast after its timeout", async () => {
  await renderToast();
  await advanceTime(5000);
  expect(screen.queryByText("Saved")).toBeNull();
});

test("keeps a toast while the app is in the background", async () => {
  await renderToast();
  changeAppState("background");
  await advanceTime(30_000);
  changeAppState("active");
  await advanceTime();
  expect(screen.getByText("Saved")).toBeOnTheScreen();
});
