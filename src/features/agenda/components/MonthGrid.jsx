import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { SUNDAY } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { COLUMN_WEEKDAYS, splitIntoWeeks } from "../lib/monthGrid";
import MonthGridCell from "./MonthGridCell";

/** @prop {object[]} days The days of one month, from `buildAgenda`. */
export default function MonthGrid({ days, selectedDate, onSelect }) {
  const { strings } = useI18n();
  return (
    <View>
      <View aria-hidden className="flex-row pb-2">
        {COLUMN_WEEKDAYS.map((weekday) => (
          <Typography
            key={weekday}
            variant="compactCaption"
            color={weekday === SUNDAY ? "accent" : "textSecondary"}

            className="flex-1 text-center"
          >
            {strings.dates.shortWeekdays[weekday]}
          </Typography>
        ))}
      </View>
      {splitIntoWeeks(days).map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((day, columnIndex) =>
            day ? (
              <MonthGridCell
                key={day.date}
                day={day}
                weekday={COLUMN_WEEKDAYS[columnIndex]}
                isSelected={day.date === selectedDate}

                onPress={() => onSelect(day.date)}
              />
            ) : (
              <View key={columnIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
