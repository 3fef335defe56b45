import { View } from "react-native";

import Pill from "../../../shared/components/Pill";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { getTitleLabel } from "../../calendar/lib/labels";

/** The public holidays and world days of one `day` of `buildAgenda`. */
export default function ObservancePills({ day }) {
  const { language, strings } = useI18n();
  if (day.holidays.length + day.worldDays.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-2.5">
      {day.holidays.map((holiday) => (
        <Pill
          key={holiday.id}
          tone="holiday"
          icon="flag"
          label={strings.agenda.holiday(getTitleLabel(holiday, language))}
        />
      ))}
      {day.worldDays.map((worldDay) => (
        <Pill
          key={worldDay.id}
          tone="neutral"
          icon="earth"
          label={getTitleLabel(worldDay, language)}
        />
      ))}
    </View>
  );
}
