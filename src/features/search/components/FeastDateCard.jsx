import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { formatDayMonth, formatRelativeDate, formatWeekday } from "../../../shared/i18n/formatDate";
import { countDaysBetween, getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import DateCard from "../../calendar/components/DateCard";
import { getFeastDate } from "../lib/occurrenceDate";

export default function FeastDateCard({ nameDay, period }) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  const { nameDetail } = strings.search;
  const { currentDate, year } = period;
  const date = getFeastDate(nameDay, period);
  const daysLeft = countDaysBetween(currentDate, date);
  const hasCounter = daysLeft > 1 && !isLargeText;
  const overlineParts = [
    year === null && daysLeft > 0 ? nameDetail.nextFeast : nameDetail.feast,
    formatWeekday(date, language),
    ...(hasCounter ? [] : [formatRelativeDate(date, currentDate, language)]),
  ];
  return (
    <DateCard
      overline={overlineParts.join(" · ")}
      title={`${formatDayMonth(date, language)} ${getYear(date)}`}
    >
      {hasCounter && (
        <View className="items-end">
          <Typography variant="title" color="onAccent">
            {daysLeft}
          </Typography>
          <Typography variant="caption" color="onAccent">
            {nameDetail.dayUnit}
          </Typography>
        </View>
      )}
    </DateCard>
  );
}
