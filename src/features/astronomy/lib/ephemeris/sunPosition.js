/** The Sun from the largest terms of VSOP87 (Meeus, Astronomical Algorithms, chapters 25, 32). */
import earthTerms from "../../data/earthTerms.json";
import { ARCSECOND } from "./angles";
import { evaluatePolynomial } from "./numerics";

const KILOMETERS_PER_AU = 149_597_870.7;
const ABERRATION_AT_ONE_AU = 20.4898 * ARCSECOND;
// Amplitudes are in 1e-8 radians, or 1e-8 astronomical units.
const AMPLITUDE_UNIT = 1e-8;

/** `series` has one list of periodic terms for each power of `millennia`. */
function evaluateSeries(series, millennia) {
  const coefficients = series.map((terms) =>
    terms.reduce(
      (sum, [amplitude, phase, frequency]) =>
        sum + amplitude * Math.cos(phase + frequency * millennia),
      0,
    ),
  );
  return evaluatePolynomial(coefficients, millennia) * AMPLITUDE_UNIT;
}

/** Returns the geocentric ecliptic position, with aberration, for the mean equinox of the date. */
export function getSunPosition(centuries) {
  const millennia = centuries / 10;
  const distanceAu = evaluateSeries(earthTerms.distance, millennia);
  const earthLongitude = evaluateSeries(earthTerms.longitude, millennia);
  return {
    longitude: earthLongitude + Math.PI - ABERRATION_AT_ONE_AU / distanceAu,
    latitude: -evaluateSeries(earthTerms.latitude, millennia),
    distanceKm: distanceAu * KILOMETERS_PER_AU,
  };
}
