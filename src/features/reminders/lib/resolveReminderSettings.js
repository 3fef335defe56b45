import { DEFAULT_SETTINGS } from "../../../shared/settings/defaultSettings";

export const DAYS_AHEAD_VALUES = [0, 1, 2, 3];

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Returns the reminder's settings with defaults for the missing ones. Throws on an invalid one. */
export function resolveReminderSettings(settings) {
  const getSetting = (name) => settings?.[name] ?? DEFAULT_SETTINGS[name];
  const reminderEnabled = getSetting("reminderEnabled");
  const reminderTime = getSetting("reminderTime");
  const daysAhead = getSetting("daysAhead");

  if (reminderEnabled && !TIME_PATTERN.test(reminderTime)) {
    throw new RangeError(`reminderTime must be HH:mm, received ${JSON.stringify(reminderTime)}`);
  }
  if (reminderEnabled && !DAYS_AHEAD_VALUES.includes(daysAhead)) {
    throw new RangeError(
      `daysAhead must be one of ${DAYS_AHEAD_VALUES.join(", ")}, received ${JSON.stringify(daysAhead)}`,
    );
  }
  return {
    reminderEnabled,
    reminderTime,
    daysAhead,
    dailyNamesEnabled: getSetting("dailyNamesEnabled"),
  };
}
