import { createLimbAltitudeFunction } from "./limbAltitude";
import { listEvenlySpaced, listZeroCrossings } from "./numerics";

// The altitude's extrema are about 12 hours apart, so a sample every 3 hours separates them.
const SLOPE_SAMPLE_COUNT = 9;
const SLOPE_STEP_MS = 1000;

function assertValidObservation({ latitude, longitude, start, end }) {
  if (!(Math.abs(latitude) <= 90)) {
    throw new RangeError(`latitude must be between -90 and 90, received ${latitude}`);
  }
  if (!Number.isFinite(longitude)) {
    throw new RangeError(`longitude must be a finite number, received ${longitude}`);
  }
  if (!(start < end)) {
    throw new RangeError(`dayStart must be before dayEnd, received ${start} and ${end}`);
  }
}

function listExtremumTimestamps(getAltitude, start, end) {
  const getSlope = (timestamp) =>
    getAltitude(timestamp + SLOPE_STEP_MS) - getAltitude(timestamp - SLOPE_STEP_MS);
  const sampleTimestamps = listEvenlySpaced(start, end, SLOPE_SAMPLE_COUNT);
  return listZeroCrossings(getSlope, sampleTimestamps).map(({ timestamp }) => timestamp);
}

function sumVisibleDuration(getAltitude, boundaries) {
  let durationMs = 0;
  for (let index = 1; index < boundaries.length; index += 1) {
    if (getAltitude((boundaries[index - 1] + boundaries[index]) / 2) > 0) {
      durationMs += boundaries[index] - boundaries[index - 1];
    }
  }
  return durationMs;
}

/**
 * Returns the first `rise` and `set` of a civil day, as instants or null, and the time that `body`
 * (`{ getPosition, radiusKm }`) spends above the horizon.
 */
export function getHorizonEvents(body, { latitude, longitude, dayStart, dayEnd }) {
  const start = dayStart.getTime();
  const end = dayEnd.getTime();
  const observation = { latitude, longitude, start, end };
  assertValidObservation(observation);
  const getAltitude = createLimbAltitudeFunction(body, observation);

  // The altitude is monotonic between its extrema, so no crossing is missed, however brief.
  const extremumTimestamps = listExtremumTimestamps(getAltitude, start, end);
  const crossings = listZeroCrossings(getAltitude, [start, ...extremumTimestamps, end]);
  const rise = crossings.find(({ isAscending }) => isAscending);
  const set = crossings.find(({ isAscending }) => !isAscending);
  const crossingTimestamps = crossings.map(({ timestamp }) => timestamp);
  return {
    rise: rise ? new Date(rise.timestamp) : null,
    set: set ? new Date(set.timestamp) : null,
    visibleDurationMs: sumVisibleDuration(getAltitude, [start, ...crossingTimestamps, end]),
  };
}
