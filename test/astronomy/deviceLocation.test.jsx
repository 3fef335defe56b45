import { screen } from "@testing-library/react-native";

import { storedPosition } from "../../src/features/astronomy/lib/storedPosition";
import { advanceTime, pressButton, returnToApp } from "../helpers/actions";
import { restartApp } from "../helpers/renderApp";
import {
  ATHENS_SUNRISE,
  chooseCity,
  chooseMyLocation,
  DEVICE_SUNRISE,
  openSunMoon,
  renderSunMoon,
} from "./sunMoonActions";

function renderWithAccess(options) {
  return renderSunMoon({ locationPermission: "granted", ...options });
}

function expectAthensFallback(reason) {
  expect(screen.getByLabelText(ATHENS_SUNRISE)).toBeOnTheScreen();
  expect(screen.getByText(`${reason} Times are for Athens.`)).toBeOnTheScreen();
}

function expectDeviceTimes() {
  expect(screen.getByLabelText(DEVICE_SUNRISE)).toBeOnTheScreen();
}

test("shows no permission prompt before a tap", async () => {
  const { location } = await renderSunMoon();
  expect(location.getPromptCount()).toBe(0);
});

test("uses the device position once the request is granted", async () => {
  await renderSunMoon();
  await pressButton("Use my location");
  expectDeviceTimes();
});

test("switches from a city to the device position", async () => {
  await renderSunMoon();
  await chooseCity("Corfu");
  await chooseMyLocation();
  expectDeviceTimes();
});

test("keeps the city when the request is refused", async () => {
  await renderSunMoon({ promptResult: "denied" });
  await chooseCity("Corfu");
  await chooseMyLocation();
  expect(screen.getByText("Rodi has no access to your location.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Location, Corfu" })).toBeOnTheScreen();
});

test("leads to the system settings when access is blocked", async () => {
  const { linking } = await renderSunMoon({ locationPermission: "blocked" });
  await pressButton("Open settings");
  expect(linking.getSystemSettingsOpenCount()).toBe(1);
});

test("falls back to Athens when location services are off", async () => {
  await renderWithAccess({ locationSignal: "off" });
  expectAthensFallback("Location is switched off on your phone.");
});

test("falls back to Athens when the service fails", async () => {
  await renderWithAccess({ failingServices: ["location"] });
  expectAthensFallback("Your location couldn’t be found.");
});

test("shows Athens until a slow fix arrives", async () => {
  await renderWithAccess({ locationSignal: "slow" });
  expectAthensFallback("Finding your location…");
  await advanceTime(4000);
  expectDeviceTimes();
});

test("times out after ten seconds", async () => {
  await renderWithAccess({ locationSignal: "none" });
  await advanceTime(11_000);
  expectAthensFallback("Finding your location took too long.");
});

test("locates the phone on a retry", async () => {
  const { location } = await renderWithAccess({ locationSignal: "off" });
  location.setSignal("cached");
  await pressButton("Try again");
  expectDeviceTimes();
});

test("falls back to the stored position before Athens", async () => {
  const services = await renderWithAccess();
  services.location.setSignal("off");
  await restartApp(services);
  await openSunMoon();
  expectDeviceTimes();
  expect(screen.getByText(/Times are for your last known location/)).toBeOnTheScreen();
});

test("stores the position on a grid of 0.05°", async () => {
  const { storage } = await renderWithAccess({ coordinates: "40.632117,22.940771" });
  expect(await storedPosition.read(storage)).toMatchObject({ latitude: 40.65, longitude: 22.95 });
});

test("erases the stored position when permission is revoked", async () => {
  const { location, storage } = await renderWithAccess();
  location.setPermission("denied");
  await returnToApp();
  expect(await storedPosition.read(storage)).toBeNull();
});

test("replaces a damaged stored position", async () => {
  const { storage } = await renderWithAccess({ storedEntries: { [storedPosition.key]: "{" } });
  expect(await storedPosition.read(storage)).toMatchObject({ latitude: 40.65 });
});

test("uses a position that cannot be stored", async () => {
  const { location, storage } = await renderWithAccess({ locationSignal: "off" });
  storage.startFailing(["setItem"]);
  location.setSignal("cached");
  await returnToApp();
  expectDeviceTimes();
});
