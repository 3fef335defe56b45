import { useState } from "react";

import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";

/** @prop {string} time `HH:mm`, which is also what `onSelect` receives. */
export default function ReminderTimePreference({ time, onSelect }) {
  const { TimePicker } = useServices();
  const { strings } = useI18n();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PreferenceRow
        icon="time-outline"
        label={strings.reminders.time}
        value={time}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={strings.reminders.timePickerTitle}
          time={time}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
