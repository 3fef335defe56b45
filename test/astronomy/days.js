import { createObservationDay } from "../../src/features/astronomy/lib/observationDay";

export const ATHENS = { latitude: 37.98, longitude: 23.73, timeZone: "Europe/Athens" };
export const REYKJAVIK = { latitude: 64.15, longitude: -21.94, timeZone: "Atlantic/Reykjavik" };
export const TROMSO = { latitude: 69.65, longitude: 18.96, timeZone: "Europe/Oslo" };

export function createDay(date, position = ATHENS) {
  return createObservationDay(date, position, position.timeZone);
}
