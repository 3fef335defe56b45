import { ARCMINUTE, DEGREE } from "./angles";
import { getEquatorialVector } from "./equatorialVector";
import { createCubicInterpolator, listEvenlySpaced } from "./numerics";
import { getJulianCenturies, getMeanSiderealTime } from "./timeScales";

const EARTH_EQUATORIAL_RADIUS_KM = 6378.14;
const EARTH_AXIS_RATIO = 0.99664719;
const HORIZON_REFRACTION = 34 * ARCMINUTE;

/** Returns a sea-level observer's distance from the axis and the equator (Meeus, chapter 11). */
function getObserverOffsets(latitudeAngle) {
  const reducedLatitude = Math.atan(EARTH_AXIS_RATIO * Math.tan(latitudeAngle));
  return {
    axisOffsetKm: EARTH_EQUATORIAL_RADIUS_KM * Math.cos(reducedLatitude),
    equatorOffsetKm: EARTH_EQUATORIAL_RADIUS_KM * EARTH_AXIS_RATIO * Math.sin(reducedLatitude),
  };
}

/** The series are the costly part, so each is evaluated four times a day and interpolated. */
function createAxisInterpolators(getPosition, start, end) {
  const vectors = listEvenlySpaced(start, end, 4)
    .map(getJulianCenturies)
    .map((centuries) => getEquatorialVector(getPosition(centuries), centuries));
  return ["x", "y", "z"].map((axis) => {
    const values = vectors.map((vector) => vector[axis]);
    return createCubicInterpolator(values, start, end);
  });
}

/**
 * Returns a function from a timestamp between `start` and `end` to the altitude of the upper limb
 * of `body`, with parallax and standard refraction. It is zero at rise and set.
 */
export function createLimbAltitudeFunction(body, { latitude, longitude, start, end }) {
  const [getX, getY, getZ] = createAxisInterpolators(body.getPosition, start, end);
  const { axisOffsetKm, equatorOffsetKm } = getObserverOffsets(latitude * DEGREE);
  const latitudeSine = Math.sin(latitude * DEGREE);
  const latitudeCosine = Math.cos(latitude * DEGREE);

  return function getLimbAltitude(timestamp) {
    const siderealTime = getMeanSiderealTime(timestamp) + longitude * DEGREE;
    const x = getX(timestamp);
    const y = getY(timestamp);

    // The vector from the observer to the body, on axes that rotate with the Earth.
    const meridianKm = x * Math.cos(siderealTime) + y * Math.sin(siderealTime) - axisOffsetKm;
    const eastKm = y * Math.cos(siderealTime) - x * Math.sin(siderealTime);
    const polarKm = getZ(timestamp) - equatorOffsetKm;

    const distanceKm = Math.hypot(meridianKm, eastKm, polarKm);
    const zenithKm = meridianKm * latitudeCosine + polarKm * latitudeSine;
    return Math.asin(zenithKm / distanceKm) + body.radiusKm / distanceKm + HORIZON_REFRACTION;
  };
}
