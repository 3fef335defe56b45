import { isPlainObject } from "../lib/isPlainObject";
import { defineStoredValue } from "../lib/storedValue";
import { DEFAULT_SETTINGS } from "./defaultSettings";

/** Holds only the settings that were changed, so that a missing one takes its default. */
export const storedSettings = defineStoredValue({
  key: "settings",
  formatVersion: 1,
  defaultValue: {},
  isValid: isPlainObject,
});

export async function readSettings(storage) {
  return { ...DEFAULT_SETTINGS, ...(await storedSettings.read(storage)) };
}

/** Stores `changes` and returns all settings. */
export async function updateSettings(storage, changes) {
  const settings = await storedSettings.update(storage, (current) => ({ ...current, ...changes }));
  return { ...DEFAULT_SETTINGS, ...settings };
}
