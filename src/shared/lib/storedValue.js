import { enqueueOperation } from "./storageQueue";

/** Android writes a larger value, but cannot read it back through its 2 MB cursor window. */
const MAX_VALUE_BYTES = 2_090_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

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

function exceedsValueSize(text) {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  );
}

/**
 * Defines one key of the storage service, saved as `{ formatVersion, value }`.
 * Operations on the key run one at a time, in call order.
 */
export function defineStoredValue({ key, formatVersion, defaultValue, isValid }) {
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
    const text = JSON.stringify({ formatVersion, value });
    if (exceedsValueSize(text)) {
      throw new RangeError(`value of key "${key}" must be at most ${MAX_VALUE_BYTES} bytes`);
    }
    await storage.setItem(key, text);
    return value;
  }

  return {
    key,
    defaultValue,
    read: (storage) => enqueueOperation(storage, [key], () => readValue(storage)),
    /** Stores and returns `getNextValue(value)`. A value that cannot be read is left as it is. */
    update: (storage, getNextValue) =>
      enqueueOperation(storage, [key], async () =>
        writeValue(storage, getNextValue(await readValue(storage))),
      ),
    /** Stores `value` without a read. User data goes through `update`. */
    overwrite: (storage, value) =>
      enqueueOperation(storage, [key], () => writeValue(storage, value)),
  };
}
