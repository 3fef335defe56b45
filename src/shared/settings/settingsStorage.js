import { isPlainObject } from "../lib/isPlainObject";
import { defineStoredValue } from "../lib/storedValue";
import { DEFAULT_SETTINGS } from "./defaultSettings";
import { isValidSetting, pickValidSettings } from "./validSettings";

/** Holds only the settings that were changed. A missing or invalid one takes its default. */
export const storedSettings = defineStoredValue({
  key: "settings",
  formatVersion: 1,
  defaultValue: {},
  isValid: isPlainObject,
});

function addDefaults(settings) {
  return { ...DEFAULT_SETTINGS, ...pickValidSettings(settings) };
}

export async function readSettings(storage) {
  return addDefaults(await storedSettings.read(storage));
}

/** Stores `changes` and returns all settings. Rejects with a RangeError if one is invalid. */
export async function updateSettings(storage, changes) {
  for (const [name, value] of Object.entries(changes)) {
    if (!isValidSetting(name, value)) {
      throw new RangeError(`setting "${name}" does not accept ${JSON.stringify(value)}`);
    }
  }
  return addDefaults(
    await storedSettings.update(storage, (current) => ({ ...current, ...changes })),
  );
}
