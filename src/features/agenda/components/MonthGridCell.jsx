import { View } from "react-native";

import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { formatDayMonth } from "../../../shared/i18n/formatDate";
import { getDayOfMonth, SUNDAY } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { listMarkerTypes } from "../lib/monthGrid";
import DayMarker from "./DayMarker";

/** Today is a filled circle, and the selected day has a ring. */
export default function MonthGridCell({ day, weekday, isSelected, onPress }) {
  const { language, strings } = useI18n();
  const isToday = day.date === useLocalDay().currentDate;
  const markerTypes = listMarkerTypes(day);
  const labelParts = [
    `${strings.dates.weekdays[weekday]} ${formatDayMonth(day.date, language)}`,
    ...(isToday ? [strings.dates.today] : []),
    ...markerTypes.map((type) => strings.agenda.markers[type]),
  ];
  const weekdayColor = weekday === SUNDAY ? "accent" : "textPrimary";
  return (
    <Touchable
      aria-label={labelParts.join(", ")}
      aria-selected={isSelected}
      className="h-[52px] flex-1 items-center"
      onPress={onPress}
    >
      <View
        className={`h-[38px] w-[38px] items-center justify-center rounded-full border-2 ${isSelected ? "border-accent" : "border-background"} ${isToday ? "bg-accent" : "bg-background"}`}
      >
        <Typography
          weight={isToday || isSelected ? "bold" : "medium"}
          color={isToday ? "onAccent" : weekdayColor}
          variant="compact"
        >
          {getDayOfMonth(day.date)}
        </Typography>
      </View>
      <View className="h-3 flex-row items-center gap-1">
        {markerTypes.map((type) => (
          <DayMarker key={type} type={type} />
        ))}
      </View>
    </Touchable>
  );
}
