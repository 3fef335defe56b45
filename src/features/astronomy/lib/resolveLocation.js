import { DEFAULT_SETTINGS } from "../../../shared/settings/defaultSettings";

function getCityLocation({ lat, lon, cityName, cityTimeZone }) {
  return { latitude: lat, longitude: lon, timeZone: cityTimeZone, cityName };
}

/**
 * Returns the chosen city, else the `device` position, else Athens. `cityName` is null for a
 * device position. `fallbackReason` is the device's status while it has no current position.
 */
export function resolveLocation(settings, device) {
  if (settings.locationMode === "manual") {
    return { ...getCityLocation(settings), fallbackReason: null };
  }
  const fallbackReason = device.status === "located" ? null : device.status;
  return device.position
    ? { ...device.position, cityName: null, fallbackReason }
    : { ...getCityLocation(DEFAULT_SETTINGS), fallbackReason };
}
