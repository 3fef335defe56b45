import { useState } from "react";
import { View } from "react-native";

import TimeSheet from "../../src/services/pickers/TimeSheet";
import Typography from "../../src/shared/components/Typography";
import { padTwoDigits } from "../../src/shared/lib/dates";
import { useI18n } from "../../src/shared/providers/I18nProvider";
import FakeTimeField from "./FakeTimeField";

const LABELS = {
  el: { hour: "Ώρες", minute: "Λεπτά" },
  en: { hour: "Hour", minute: "Minute" },
};

/** Takes the props of `TimePicker`, and shows two number fields for the native control. */
export default function FakeTimePicker({ time, ...sheetProps }) {
  const labels = LABELS[useI18n().language];
  const [initialHour, initialMinute] = time.split(":").map(Number);
  const [hour, setHour] = useState(initialHour);
  const [minute, setMinute] = useState(initialMinute);
  return (
    <TimeSheet draftTime={`${padTwoDigits(hour)}:${padTwoDigits(minute)}`} {...sheetProps}>
      <View className="flex-row items-center justify-center gap-3">
        <FakeTimeField label={labels.hour} value={hour} valueCount={24} onChange={setHour} />
        <Typography aria-hidden variant="display">
          :
        </Typography>
        <FakeTimeField label={labels.minute} value={minute} valueCount={60} onChange={setMinute} />
      </View>
    </TimeSheet>
  );
}
