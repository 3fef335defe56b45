import { MILLISECONDS_PER_MINUTE } from "../../../shared/lib/durations";
import { getLocalDateTime } from "../../../shared/lib/timeZone";

/** Returns `HH:mm` to the nearest minute, but never rounds into the next day; null for no event. */
export function formatEventTime(instant, { dayEnd, timeZone }) {
  if (instant === null) {
    return null;
  }
  const timestamp = Math.min(instant.getTime() + MILLISECONDS_PER_MINUTE / 2, dayEnd.getTime() - 1);
  return getLocalDateTime(new Date(timestamp), timeZone).time;
}

/** «9 ώ. 52 λ.», or «9 ώρες» for whole hours. */
export function formatDuration(durationMs, strings) {
  const totalMinutes = Math.round(durationMs / MILLISECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0
    ? strings.astronomy.hours(hours)
    : strings.astronomy.hoursAndMinutes(hours, minutes);
}

export function formatPercentage(fraction) {
  return `${Math.round(fraction * 100)}%`;
}
