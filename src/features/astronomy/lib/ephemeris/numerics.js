const ROOT_TOLERANCE_MS = 250;

/** Returns `value` modulo `period`, which is never negative. */
export function wrapToPeriod(value, period) {
  return ((value % period) + period) % period;
}

/** `coefficients` start with the constant term. */
export function evaluatePolynomial(coefficients, variable) {
  return coefficients.reduceRight((sum, coefficient) => sum * variable + coefficient, 0);
}

/** Returns `count` evenly spaced numbers, including `start` and `end`. */
export function listEvenlySpaced(start, end, count) {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}

/** Returns Newton's cubic through four values that are evenly spaced from `start` to `end`. */
export function createCubicInterpolator([first, second, third, fourth], start, end) {
  const firstDifference = second - first;
  const secondDifference = third - 2 * second + first;
  const thirdDifference = fourth - 3 * third + 3 * second - first;

  return function interpolateValue(timestamp) {
    const steps = (3 * (timestamp - start)) / (end - start);
    return (
      first +
      steps * firstDifference +
      (steps * (steps - 1) * secondDifference) / 2 +
      (steps * (steps - 1) * (steps - 2) * thirdDifference) / 6
    );
  };
}

/** Finds by bisection the timestamp between `start` and `end` at which `getValue` changes sign. */
export function findRoot(getValue, start, end) {
  const isPositiveAtStart = getValue(start) > 0;
  let lowerBound = start;
  let upperBound = end;
  while (upperBound - lowerBound > ROOT_TOLERANCE_MS) {
    const midpoint = (lowerBound + upperBound) / 2;
    const isPositive = getValue(midpoint) > 0;
    if (isPositive === isPositiveAtStart) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return (lowerBound + upperBound) / 2;
}

/** Returns `{ timestamp, isAscending }` for each change of sign between adjacent `timestamps`. */
export function listZeroCrossings(getValue, timestamps) {
  const arePositive = timestamps.map((timestamp) => getValue(timestamp) > 0);
  const crossings = [];
  for (let index = 1; index < timestamps.length; index += 1) {
    if (arePositive[index] !== arePositive[index - 1]) {
      crossings.push({
        timestamp: findRoot(getValue, timestamps[index - 1], timestamps[index]),
        isAscending: arePositive[index],
      });
    }
  }
  return crossings;
}
