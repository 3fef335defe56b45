/** `code` is "damaged" or "newerVersion". */
export class StoredValueError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "StoredValueError";
    this.code = code;
  }
}

function parseEnvelope(key, text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new StoredValueError("damaged", `value of key "${key}" is not JSON`, { cause });
  }
}

/**
 * Defines one key of the storage service, saved as `{ formatVersion, value }`.
 * Operations on the key run one at a time, in call order.
 */
export function defineStoredValue({ key, formatVersion, defaultValue, isValid }) {
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    // A rejection goes to the caller of that operation and does not stop the next one.
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function readValue(storage) {
    const text = await storage.getItem(key);
    if (text === null) {
      return defaultValue;
    }
    const envelope = parseEnvelope(key, text);
    if (envelope?.formatVersion > formatVersion) {
      throw new StoredValueError(
        "newerVersion",
        `key "${key}" has formatVersion ${envelope.formatVersion}, expected ${formatVersion}`,
      );
    }
    if (envelope?.formatVersion !== formatVersion || !isValid(envelope.value)) {
      throw new StoredValueError("damaged", `value of key "${key}" has an invalid structure`);
    }
    return envelope.value;
  }

  async function writeValue(storage, value) {
    await storage.setItem(key, JSON.stringify({ formatVersion, value }));
    return value;
  }

  return {
    key,
    read: (storage) => enqueueOperation(() => readValue(storage)),
    /** Stores and returns `getNextValue(value)`. A value that cannot be read is left as it is. */
    update: (storage, getNextValue) =>
      enqueueOperation(async () => writeValue(storage, getNextValue(await readValue(storage)))),
    /** Stores `value` without a read. User data goes through `update`. */
    overwrite: (storage, value) => enqueueOperation(() => writeValue(storage, value)),
  };
}
