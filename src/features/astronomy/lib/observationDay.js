import { addDays } from "../../../shared/lib/dates";
import { getInstant } from "../../../shared/lib/timeZone";

/**
 * Returns the civil day `date` at a position, in the form that `getSunTimes` and `getMoonTimes`
 * take. `clockOffsetMs` is how far clocks there are ahead of `phoneTimeZone` at noon.
 */
export function createObservationDay(date, { latitude, longitude, timeZone }, phoneTimeZone) {
  const noon = getInstant(date, "12:00", timeZone);
  return {
    date,
    latitude,
    longitude,
    timeZone,
    dayStart: getInstant(date, "00:00", timeZone),
    dayEnd: getInstant(addDays(date, 1), "00:00", timeZone),
    noon,
    clockOffsetMs: getInstant(date, "12:00", phoneTimeZone) - noon,
  };
}
