import { ARCSECOND, DEGREE } from "./angles";

/** Returns the nutation in longitude and the true obliquity of the ecliptic (Meeus, chapter 22). */
function getAxisOrientation(centuries) {
  const nodeLongitude = (125.04452 - 1934.136261 * centuries) * DEGREE;
  const sunLongitude = (280.4665 + 36000.7698 * centuries) * DEGREE;
  const moonLongitude = (218.3165 + 481267.8813 * centuries) * DEGREE;
  const longitudeNutation =
    -17.2 * Math.sin(nodeLongitude) -
    1.32 * Math.sin(2 * sunLongitude) -
    0.23 * Math.sin(2 * moonLongitude) +
    0.21 * Math.sin(2 * nodeLongitude);
  const obliquityNutation =
    9.2 * Math.cos(nodeLongitude) +
    0.57 * Math.cos(2 * sunLongitude) +
    0.1 * Math.cos(2 * moonLongitude) -
    0.09 * Math.cos(2 * nodeLongitude);
  const meanObliquity = 84381.448 - 46.815 * centuries;
  return {
    nutation: longitudeNutation * ARCSECOND,
    obliquity: (meanObliquity + obliquityNutation) * ARCSECOND,
  };
}

/**
 * Converts an ecliptic position to kilometres from the Earth's centre. `z` points to the true
 * pole, and `x` to the origin of mean sidereal time.
 */
export function getEquatorialVector({ longitude, latitude, distanceKm }, centuries) {
  const { nutation, obliquity } = getAxisOrientation(centuries);
  const x = distanceKm * Math.cos(latitude) * Math.cos(longitude + nutation);
  const eclipticY = distanceKm * Math.cos(latitude) * Math.sin(longitude + nutation);
  const eclipticZ = distanceKm * Math.sin(latitude);
  const y = eclipticY * Math.cos(obliquity) - eclipticZ * Math.sin(obliquity);
  const z = eclipticY * Math.sin(obliquity) + eclipticZ * Math.cos(obliquity);

  // The equation of the equinoxes is under 18″, so a small-angle rotation removes it.
  const equinoxOffset = nutation * Math.cos(obliquity);
  return { x: x + y * equinoxOffset, y: y - x * equinoxOffset, z };
}
