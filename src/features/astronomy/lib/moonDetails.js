import { getLocalDateTime } from "../../../shared/lib/timeZone";
import { classifyMissingEvents } from "./missingEvents";
import { findNextFullMoon, getMoonPhase, getMoonPhaseName, getMoonTimes } from "./moon";

/** Returns everything about the moon on an observation `day`. The phase is the one at noon. */
export function getMoonDetails(day) {
  const { moonrise, moonset, visibleDurationMs } = getMoonTimes(day);
  return {
    ...getMoonPhase(day.noon),
    phaseName: getMoonPhaseName(day),
    moonrise,
    moonset,
    missingEvents: classifyMissingEvents(moonrise, moonset, visibleDurationMs),
    fullMoonDate: getLocalDateTime(findNextFullMoon(day.dayStart), day.timeZone).date,
  };
}
