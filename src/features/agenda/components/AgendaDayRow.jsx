import { View } from "react-native";

import DateBadge from "../../../shared/components/DateBadge";
import Pill from "../../../shared/components/Pill";
import Typography from "../../../shared/components/Typography";
import { formatShortWeekday } from "../../../shared/i18n/formatDate";
import { getDayOfMonth, getWeekday, SUNDAY } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getSaintLabel, getTitleLabel } from "../../calendar/lib/labels";
import { formatLeadingNames } from "../lib/dayNames";
import CelebrantChips from "./CelebrantChips";

const NAME_COUNT = 3;

/** @prop {object} day One day of `buildAgenda`. */
export default function AgendaDayRow({ day }) {
  const { language, strings } = useI18n();
  const isToday = day.date === useLocalDay().currentDate;
  const hasNames = day.nameDays.length > 0;
  return (
    <View className="flex-row gap-3 py-3">
      <DateBadge
        day={getDayOfMonth(day.date)}
        caption={isToday ? strings.agenda.today : formatShortWeekday(day.date, language)}
        color={isToday || getWeekday(day.date) === SUNDAY ? "accent" : undefined}
      />
      <View className="flex-1 justify-center gap-1.5">
        <Typography weight="medium" color={hasNames ? "textPrimary" : "textSecondary"}>
          {hasNames
            ? formatLeadingNames(day.nameDays, NAME_COUNT, language)
            : getSaintLabel(day.feasts[0], language)}
        </Typography>
        {day.holidays.map((holiday) => (
          <View key={holiday.id} className="flex-row">
            <Pill tone="holiday" icon="flag" label={getTitleLabel(holiday, language)} />
          </View>
        ))}
        {day.celebrants.length > 0 && <CelebrantChips celebrants={day.celebrants} />}
      </View>
    </View>
  );
}
