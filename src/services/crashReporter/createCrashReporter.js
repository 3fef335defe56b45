import { defineStoredValue } from "../../shared/lib/storedValue";
import { createLogEntry } from "./createLogEntry";

const MAX_ENTRY_COUNT = 50;

const storedLog = defineStoredValue({
  key: "crashLog",
  formatVersion: 1,
  defaultValue: [],
  isValid: Array.isArray,
});

/** Keeps a bounded log on the phone, newest entry first. It is off until `setEnabled(true)`. */
export function createCrashReporter({ storage, clock }) {
  let isEnabled = false;
  return {
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },

    /** Resolves to whether `error` was logged. It never rejects, since it runs in error handlers. */
    async report(error) {
      if (!isEnabled) {
        return false;
      }
      const entry = createLogEntry(error, clock.getNow());
      try {
        await storedLog.update(storage, (entries) => [entry, ...entries].slice(0, MAX_ENTRY_COUNT));
        return true;
      } catch {
        return false;
      }
    },

    listEntries: () => storedLog.read(storage),
    clearEntries: () => storedLog.overwrite(storage, []),
  };
}
