import { MILLISECONDS_PER_DAY } from "../../../../shared/lib/durations";
import { DEGREE } from "./angles";
import { evaluatePolynomial } from "./numerics";

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const MILLISECONDS_PER_YEAR = 365.25 * MILLISECONDS_PER_DAY;

// ΔT in seconds by years since 2000: the polynomial of Espenak and Meeus for 2005–2050.
const DELTA_T_COEFFICIENTS = [62.92, 0.32217, 0.005589];

/** Returns the Julian centuries of Terrestrial Time since J2000, the argument of every series. */
export function getJulianCenturies(timestamp) {
  const elapsedMs = timestamp - J2000_TIMESTAMP;
  const deltaTSeconds = evaluatePolynomial(DELTA_T_COEFFICIENTS, elapsedMs / MILLISECONDS_PER_YEAR);
  return (elapsedMs + deltaTSeconds * 1000) / (100 * MILLISECONDS_PER_YEAR);
}

/** Returns the mean sidereal time at Greenwich as an angle (Meeus, formula 12.4). */
export function getMeanSiderealTime(timestamp) {
  const days = (timestamp - J2000_TIMESTAMP) / MILLISECONDS_PER_DAY;
  const centuries = days / 36525;
  return (280.46061837 + 360.98564736629 * days + 0.000387933 * centuries * centuries) * DEGREE;
}
