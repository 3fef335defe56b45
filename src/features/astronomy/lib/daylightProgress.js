import { wrapToPeriod } from "./ephemeris/numerics";

/** Returns how much of the daylight of `day` has passed at `now`: 0 until sunrise, 1 from sunset. */
export function getDaylightProgress(now, day, { sunrise, sunset, dayLengthMs }) {
  if (now < day.dayStart) {
    return 0;
  }
  if (now >= day.dayEnd) {
    return 1;
  }
  const daylightStart = sunrise ?? day.dayStart;
  // In a high-latitude summer the previous day's sun sets after midnight, before `sunrise`.
  const isPreviousDaylight = sunset !== null && now < sunset && sunset < daylightStart;
  if (now < daylightStart && !isPreviousDaylight) {
    return 0;
  }
  const elapsedMs = wrapToPeriod(now - daylightStart, day.dayEnd - day.dayStart);
  return elapsedMs < dayLengthMs ? elapsedMs / dayLengthMs : 1;
}
