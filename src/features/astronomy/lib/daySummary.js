import { formatEventTime } from "./formatting";
import { classifyMissingEvents } from "./missingEvents";
import { getMoonPhase } from "./moon";
import { getSunTimes } from "./sun";

/** Returns the values of the strip. It runs on Today's first render, so it omits the moon's times. */
export function getDaySummary(day) {
  const { sunrise, sunset, dayLengthMs } = getSunTimes(day);
  return {
    sunriseTime: formatEventTime(sunrise, day),
    sunsetTime: formatEventTime(sunset, day),
    missingSunEvents: classifyMissingEvents(sunrise, sunset, dayLengthMs),
    moon: getMoonPhase(day.noon),
  };
}
