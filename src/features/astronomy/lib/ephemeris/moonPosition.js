/** The Moon from the largest terms of ELP-2000/82 (Meeus, Astronomical Algorithms, chapter 47). */
import moonTerms from "../../data/moonTerms.json";
import { DEGREE } from "./angles";
import { evaluatePolynomial } from "./numerics";

const MEAN_DISTANCE_KM = 385_000.56;
const MICRODEGREE = DEGREE / 1e6;

/** A row holds the multiples of four mean angles, then an amplitude in microdegrees or metres. */
function createTerm([elongation, sunAnomaly, moonAnomaly, latitudeArgument, amplitude]) {
  return { elongation, sunAnomaly, moonAnomaly, latitudeArgument, amplitude };
}

const LONGITUDE_TERMS = moonTerms.longitude.map(createTerm);
const LATITUDE_TERMS = moonTerms.latitude.map(createTerm);
const DISTANCE_TERMS = moonTerms.distance.map(createTerm);

/** In the book's notation these are L′, D, M, M′, F, A1, A2, A3 and E. */
function getMeanElements(centuries) {
  const getAngle = (...coefficients) => evaluatePolynomial(coefficients, centuries) * DEGREE;
  return {
    meanLongitude: getAngle(218.3164477, 481267.88123421, -0.0015786),
    elongation: getAngle(297.8501921, 445267.1114034, -0.0018819),
    sunAnomaly: getAngle(357.5291092, 35999.0502909, -0.0001536),
    moonAnomaly: getAngle(134.9633964, 477198.8675055, 0.0087414),
    latitudeArgument: getAngle(93.272095, 483202.0175233, -0.0036539),
    venusArgument: getAngle(119.75, 131.849),
    jupiterArgument: getAngle(53.09, 479264.29),
    thirdArgument: getAngle(313.45, 481266.484),
    eccentricityFactor: evaluatePolynomial([1, -0.002516, -0.0000074], centuries),
  };
}

function sumTerms(terms, elements, trigonometricFunction) {
  return terms.reduce((sum, term) => {
    const angle =
      term.elongation * elements.elongation +
      term.sunAnomaly * elements.sunAnomaly +
      term.moonAnomaly * elements.moonAnomaly +
      term.latitudeArgument * elements.latitudeArgument;
    const amplitude = term.amplitude * elements.eccentricityFactor ** Math.abs(term.sunAnomaly);
    return sum + amplitude * trigonometricFunction(angle);
  }, 0);
}

/** Returns the effect of Venus, Jupiter and the Earth's flattening, in microdegrees. */
function getPerturbations(elements) {
  const { meanLongitude, moonAnomaly, latitudeArgument, venusArgument } = elements;
  return {
    longitude:
      3958 * Math.sin(venusArgument) +
      1962 * Math.sin(meanLongitude - latitudeArgument) +
      318 * Math.sin(elements.jupiterArgument),
    latitude:
      -2235 * Math.sin(meanLongitude) +
      382 * Math.sin(elements.thirdArgument) +
      175 * Math.sin(venusArgument - latitudeArgument) +
      175 * Math.sin(venusArgument + latitudeArgument) +
      127 * Math.sin(meanLongitude - moonAnomaly) -
      115 * Math.sin(meanLongitude + moonAnomaly),
  };
}

/** Returns the geocentric ecliptic position for the mean equinox of the date. */
export function getMoonPosition(centuries) {
  const elements = getMeanElements(centuries);
  const perturbations = getPerturbations(elements);
  const longitudeSum = sumTerms(LONGITUDE_TERMS, elements, Math.sin) + perturbations.longitude;
  const latitudeSum = sumTerms(LATITUDE_TERMS, elements, Math.sin) + perturbations.latitude;
  return {
    longitude: elements.meanLongitude + longitudeSum * MICRODEGREE,
    latitude: latitudeSum * MICRODEGREE,
    distanceKm: MEAN_DISTANCE_KM + sumTerms(DISTANCE_TERMS, elements, Math.cos) / 1000,
  };
}
