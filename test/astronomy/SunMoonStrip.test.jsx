import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/renderApp";

function getDrawing(testId) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

test("shows the times while a fix is pending", async () => {
  await renderApp({ date: "2027-01-17", locationPermission: "granted", locationSignal: "none" });
  const name = "Sun & Moon, Athens, Sunrise 07:39, Sunset 17:31, Moon illumination 67%";
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("names the city when its time differs from the phone's", async () => {
  await renderApp({ language: "el", timeZone: "Australia/Melbourne" });
  expect(screen.getByText("Αθήνα: τοπική ώρα")).toBeOnTheScreen();
});

test("draws the terminator at the illuminated fraction", async () => {
  await renderApp({ date: "2027-01-17" });
  const [{ scaleX }] = getDrawing("moon-terminator").props.style.transform;
  expect((1 + scaleX) / 2).toBeCloseTo(0.67);
});

test("inverts the moon in the southern hemisphere", async () => {
  await renderApp({ locationPermission: "granted", coordinates: "-37.81,144.96" });
  expect(getDrawing("moon-disc")).toHaveStyle({ transform: [{ rotate: "180deg" }] });
});
