import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { formatShortDayMonth, formatShortWeekday } from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";

/** Names the year, since a next date may fall in this year or the following one. */
export default function ResultDate({ date }) {
  const { language, strings } = useI18n();
  const isToday = date === useLocalDay().currentDate;
  return (
    <View className="items-end">
      <Typography weight="bold" color="accent">
        {formatShortDayMonth(date, language)}
      </Typography>
      <Typography variant="caption" color={isToday ? "accent" : "textSecondary"}>
        {isToday
          ? strings.agenda.today
          : `${formatShortWeekday(date, language)} · ${getYear(date)}`}
      </Typography>
    </View>
  );
}
