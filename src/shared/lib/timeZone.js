/**
 * Conversion between instants and local time in a named IANA time zone. On Hermes, `Date` keeps
 * the previous zone until the app restarts, so no other module reads the local fields of a `Date`.
 */
import { MILLISECONDS_PER_DAY } from "./durations";

// Constructing an Intl object crosses into Java on Android, so each zone's formatter is reused.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `timestamp`. */
function getUtcOffset(timestamp, timeZone) {
  const localText = getFormatter(timeZone).format(timestamp);
  const [month, day, year, hour, minute, second] = localText.match(/\d+/g).map(Number);
  const wholeSecondTimestamp = Math.floor(timestamp / 1000) * 1000;
  return Date.UTC(year, month - 1, day, hour, minute, second) - wholeSecondTimestamp;
}

/** Returns the `date` (`YYYY-MM-DD`) and `time` (`HH:mm`) of `instant` in `timeZone`. */
export function getLocalDateTime(instant, timeZone) {
  const timestamp = instant.getTime();
  const isoText = new Date(timestamp + getUtcOffset(timestamp, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`.
 * A time that occurs twice resolves to its first occurrence. A time that a clock change skips
 * moves forward by the length of the gap.
 */
export function getInstant(date, time, timeZone) {
  const localTimestamp = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffset(localTimestamp - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffset(localTimestamp + MILLISECONDS_PER_DAY, timeZone);
  if (offsetBefore === offsetAfter) {
    return new Date(localTimestamp - offsetBefore);
  }
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(localTimestamp - offset, timeZone) === offset,
  );
  return new Date(localTimestamp - (validOffset ?? offsetBefore));
}
