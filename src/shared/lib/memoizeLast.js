/** Returns `compute` with a cache of its last result, shared by every component that calls it. */
export function memoizeLast(compute) {
  let lastCall = null;

  return function getResult(...parameters) {
    if (!lastCall?.parameters.every((parameter, index) => parameter === parameters[index])) {
      lastCall = { parameters, result: compute(...parameters) };
    }
    return lastCall.result;
  };
}
