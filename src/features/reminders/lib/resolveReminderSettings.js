import { DEFAULT_SETTINGS } from "../../../shared/settings/defaultSettings";
import { DAYS_AHEAD_VALUES, isValidSetting } from "../../../shared/settings/validSettings";

/** Returns the reminder's settings with defaults for the missing ones. Throws on an invalid one. */
export function resolveReminderSettings(settings) {
  const getSetting = (name) => settings?.[name] ?? DEFAULT_SETTINGS[name];
  const reminderEnabled = getSetting("reminderEnabled");
  const reminderTime = getSetting("reminderTime");
  const daysAhead = getSetting("daysAhead");

  if (reminderEnabled && !isValidSetting("reminderTime", reminderTime)) {
    throw new RangeError(`reminderTime must be HH:mm, received ${JSON.stringify(reminderTime)}`);
  }
  if (reminderEnabled && !isValidSetting("daysAhead", daysAhead)) {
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
