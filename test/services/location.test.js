import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { location } from "../../src/services/location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("../../node_modules/expo-location/src/Location.types")
    .LocationAccuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const COORDINATES = { latitude: 40.63, longitude: 22.94 };
const POSITION = { coords: { ...COORDINATES, accuracy: 2000, altitude: 12 }, timestamp: 0 };

test("reads the foreground permission", async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  expect(await location.getPermission()).toBe("blocked");
});

test("requests the foreground permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted", canAskAgain: true });
  expect(await location.requestPermission()).toBe("granted");
});

test("reports disabled location services", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.areServicesEnabled()).toBe(false);
});

test("limits the age of the last known position", async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getLastKnownPosition(5000)).toEqual(COORDINATES);
  expect(getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 5000 });
});

test("resolves to null without a last known position", async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await location.getLastKnownPosition(5000)).toBeNull();
});

test("requests a coarse fix without a system dialog", async () => {
  getCurrentPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCurrentPosition()).toEqual(COORDINATES);
  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});
