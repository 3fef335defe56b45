import ChoicePreference from "../../../shared/components/preferences/ChoicePreference";
import SwitchPreference from "../../../shared/components/preferences/SwitchPreference";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { DAYS_AHEAD_VALUES } from "../../../shared/settings/validSettings";
import ReminderTimePreference from "./ReminderTimePreference";

/** The rows that set when the reminder fires and what it covers. */
export default function ReminderOptions() {
  const { strings } = useI18n();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  return (
    <>
      <ReminderTimePreference
        time={settings.reminderTime}
        onSelect={(reminderTime) => updateSettings({ reminderTime })}
      />
      <ChoicePreference
        icon="calendar-outline"
        label={strings.reminders.daysAhead}
        options={DAYS_AHEAD_VALUES.map((value) => ({
          value,
          label: strings.reminders.dayCount(value),
        }))}
        selectedValue={settings.daysAhead}
        onSelect={(daysAhead) => updateSettings({ daysAhead })}
      />
      <SwitchPreference
        icon="today-outline"
        label={strings.reminders.dailyNames}
        description={strings.reminders.dailyNamesDescription}
        isEnabled={settings.dailyNamesEnabled}
        onChange={(dailyNamesEnabled) => updateSettings({ dailyNamesEnabled })}
      />
    </>
  );
}
