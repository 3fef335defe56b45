import { screen } from "@testing-library/react-native";

import { pressButton } from "../helpers/actions";
import { createServices, launchApp } from "../helpers/renderApp";

function launchWithRenderError() {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  const services = createServices();
  services.clock.setTimeZone("Invalid/Zone");
  return launchApp(services);
}

test("shows an error screen when rendering throws", async () => {
  await launchWithRenderError();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("renders the app again on retry", async () => {
  const { clock } = await launchWithRenderError();
  clock.setTimeZone("Europe/Athens");
  await pressButton("Try again");
  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

test("reports the error", async () => {
  const { crashReporter } = await launchWithRenderError();
  expect(crashReporter.getReportedErrors().map(({ name }) => name)).toEqual(["RangeError"]);
});
