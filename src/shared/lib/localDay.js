import { getLocalDateTime } from "./timeZone";

/** Returns the phone's `currentDate` and `timeZone` from the clock service. */
export function readLocalDay(clock) {
  const timeZone = clock.getTimeZone();
  return { currentDate: getLocalDateTime(clock.getNow(), timeZone).date, timeZone };
}
