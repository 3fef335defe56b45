const lastOperationsByStorage = new WeakMap();

/** Runs `operation` after every earlier operation on any of the `keys` of `storage`. */
export function enqueueOperation(storage, keys, operation) {
  if (!lastOperationsByStorage.has(storage)) {
    lastOperationsByStorage.set(storage, new Map());
  }
  const lastOperationByKey = lastOperationsByStorage.get(storage);
  // A rejection goes to the caller of that operation and does not stop the next one.
  const result = Promise.allSettled(keys.map((key) => lastOperationByKey.get(key))).then(operation);
  keys.forEach((key) => lastOperationByKey.set(key, result));
  return result;
}

/**
 * Calls `update` with a storage that buffers its writes, then stores them in one batch. If `update`
 * rejects, none is stored. Other operations on `storedValues` wait for the result.
 */
export function runTransaction(storage, storedValues, update) {
  const keys = storedValues.map(({ key }) => key);
  return enqueueOperation(storage, keys, async () => {
    const textByKey = new Map();
    const result = await update({
      getItem: async (key) => textByKey.get(key) ?? storage.getItem(key),
      setItem: async (key, text) => textByKey.set(key, text),
    });
    if (textByKey.size > 0) {
      await storage.setItems([...textByKey]);
    }
    return result;
  });
}
