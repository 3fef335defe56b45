/** Returns the value of the first of `keys` that `map` has, or undefined. */
export function findByKeys(map, keys) {
  for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
    const value = map.get(keys[keyIndex]);
    if (value !== undefined) {
      return value;
    }
  }
  return undefined;
}
