import { MILLISECONDS_PER_DAY } from "../../../shared/lib/durations";
import { FULL_TURN } from "./ephemeris/angles";
import { getHorizonEvents } from "./ephemeris/horizonEvents";
import { getMoonPosition } from "./ephemeris/moonPosition";
import { findRoot, wrapToPeriod } from "./ephemeris/numerics";
import { getSunPosition } from "./ephemeris/sunPosition";
import { getJulianCenturies } from "./ephemeris/timeScales";

export const FULL_MOON_PHASE = 0.5;

const MOON = { getPosition: getMoonPosition, radiusKm: 1738.1 };
const MEAN_SYNODIC_MONTH_MS = 29.530589 * MILLISECONDS_PER_DAY;
const MAX_MEAN_MOTION_ERROR_MS = 3 * MILLISECONDS_PER_DAY;
const PRINCIPAL_PHASE_NAMES = ["newMoon", "firstQuarter", "fullMoon", "lastQuarter"];
const INTERMEDIATE_PHASE_NAMES = [
  "waxingCrescent",
  "waxingGibbous",
  "waningGibbous",
  "waningCrescent",
];

/** Returns the first `moonrise` and `moonset` of a civil day. The parameters are `getSunTimes`'s. */
export function getMoonTimes({ latitude, longitude, dayStart, dayEnd }) {
  const events = getHorizonEvents(MOON, { latitude, longitude, dayStart, dayEnd });
  return {
    moonrise: events.rise,
    moonset: events.set,
    visibleDurationMs: events.visibleDurationMs,
  };
}

/**
 * Returns `phase`, the Moon's longitude east of the Sun in turns (0 is new, 0.5 is full), and
 * `illumination`, the lit fraction of its disc (Meeus, chapter 48).
 */
export function getMoonPhase(instant) {
  const centuries = getJulianCenturies(instant.getTime());
  const moon = getMoonPosition(centuries);
  const sun = getSunPosition(centuries);
  const longitudeDifference = moon.longitude - sun.longitude;
  const elongation = Math.acos(Math.cos(moon.latitude) * Math.cos(longitudeDifference));
  const phaseAngle = Math.atan2(
    sun.distanceKm * Math.sin(elongation),
    moon.distanceKm - sun.distanceKm * Math.cos(elongation),
  );
  return {
    phase: wrapToPeriod(longitudeDifference / FULL_TURN, 1),
    illumination: (1 + Math.cos(phaseAngle)) / 2,
  };
}

/** A principal phase, such as "fullMoon", names only the day on which it occurs. */
export function getMoonPhaseName({ dayStart, dayEnd }) {
  const startQuarter = Math.floor(getMoonPhase(dayStart).phase * 4);
  const endQuarter = Math.floor(getMoonPhase(dayEnd).phase * 4);
  const names = startQuarter === endQuarter ? INTERMEDIATE_PHASE_NAMES : PRINCIPAL_PHASE_NAMES;
  return names[endQuarter];
}

/** Returns the instant of the first full moon from `instant` on. */
export function findNextFullMoon(instant) {
  const getPhaseOffset = (timestamp) => getMoonPhase(new Date(timestamp)).phase - FULL_MOON_PHASE;
  const remainingPhase = wrapToPeriod(-getPhaseOffset(instant.getTime()), 1);
  const estimate = instant.getTime() + remainingPhase * MEAN_SYNODIC_MONTH_MS;
  const start = estimate - MAX_MEAN_MOTION_ERROR_MS;
  const end = estimate + MAX_MEAN_MOTION_ERROR_MS;
  return new Date(findRoot(getPhaseOffset, start, end));
}
