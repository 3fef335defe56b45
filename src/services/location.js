import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { getPermissionStatus } from "../shared/lib/permissions";

function getCoordinates({ coords }) {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location = {
  getPermission: async () => getPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await requestForegroundPermissionsAsync()),
  areServicesEnabled: () => hasServicesEnabledAsync(),

  /** Resolves to null when the system has no position newer than `maxAgeMs`. Needs permission. */
  async getLastKnownPosition(maxAgeMs) {
    const position = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position ? getCoordinates(position) : null;
  },

  /** Needs permission, and may never settle. */
  async getCurrentPosition() {
    // By default Android may open a dialog that offers to improve the accuracy.
    const options = { accuracy: Accuracy.Low, mayShowUserSettingsDialog: false };
    return getCoordinates(await getCurrentPositionAsync(options));
  },
};
