/** The limits of AsyncStorage on Android. A larger value is written but cannot be read back. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

/** `storedEntries` maps keys to text. `onStorageChange` receives all entries after each write. */
export function createFakeStorage({ storedEntries = {}, onStorageChange }) {
  let entries = storedEntries;

  function setItems(pairs) {
    if (pairs.length === 0) {
      throw new RangeError("pairs must not be empty");
    }
    for (const [, text] of pairs) {
      if (typeof text !== "string") {
        throw new TypeError(`text must be a string, received ${typeof text}`);
      }
    }
    const nextEntries = { ...entries, ...Object.fromEntries(pairs) };
    if (countBytes(Object.values(nextEntries).join("")) > MAX_TOTAL_BYTES) {
      throw new Error(`storage exceeds ${MAX_TOTAL_BYTES} bytes`);
    }
    entries = nextEntries;
    onStorageChange?.(entries);
  }

  return {
    asyncMethods: {
      getItem(key) {
        const text = entries[key] ?? null;
        if (text !== null && countBytes(text) > MAX_VALUE_BYTES) {
          throw new Error(`value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
        }
        return text;
      },
      setItem: (key, text) => setItems([[key, text]]),
      setItems,
    },
    members: { getEntries: () => entries },
  };
}
