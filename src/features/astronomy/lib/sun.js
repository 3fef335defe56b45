import { getHorizonEvents } from "./ephemeris/horizonEvents";
import { getSunPosition } from "./ephemeris/sunPosition";

const SUN = { getPosition: getSunPosition, radiusKm: 695_700 };

/**
 * Returns the first `sunrise` and `sunset` of the civil day from `dayStart` to `dayEnd`, as instants
 * or null, and `dayLengthMs`. `latitude` and `longitude` are degrees north and east.
 */
export function getSunTimes({ latitude, longitude, dayStart, dayEnd }) {
  const events = getHorizonEvents(SUN, { latitude, longitude, dayStart, dayEnd });
  return { sunrise: events.rise, sunset: events.set, dayLengthMs: events.visibleDurationMs };
}
