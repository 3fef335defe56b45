import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import App from "../../src/app/App";
import { getInstant } from "../../src/shared/lib/timeZone";
import { hideDialog } from "../../src/shared/stores/dialogStore";
import { hideToast } from "../../src/shared/stores/toastStore";
import { createFakeServices } from "../fakes/createFakeServices";
import { advanceTime } from "./actions";

/** Takes the options of `createFakeServices`, with the clock as a local `date` and `time`. */
export function createServices({
  date = "2027-01-09",
  time = "09:00",
  timeZone = "Europe/Athens",
  ...options
} = {}) {
  return createFakeServices({
    platform: Platform.OS,
    now: getInstant(date, time, timeZone),
    timeZone,
    ...options,
  });
}

/** Starts the whole app on existing `services`, as a cold start does. */
export async function launchApp(services) {
  hideToast();
  hideDialog();
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Starts the whole app on new fake services, and returns them. */
export function renderApp(options) {
  return launchApp(createServices(options));
}

export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}
