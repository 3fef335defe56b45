import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

const STEP_COUNT = 10;

/** Advances the fake timers in steps, so that React renders between dependent queries. */
export async function advanceTime(durationMs = 200) {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  return pressControl("tab", name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === "change")
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
}

/** Sends the app to the background and brings it back. */
export async function returnToApp() {
  changeAppState("background");
  changeAppState("active");
  await advanceTime();
}
