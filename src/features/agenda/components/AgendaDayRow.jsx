import { View } from "react-native";

import Pill from "../../../shared/components/Pill";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getSaintLabel, getTitleLabel } from "../../calendar/lib/labels";
import { listEverydayNames } from "../lib/dayNames";
import AgendaDate from "./AgendaDate";
import CelebrantChips from "./CelebrantChips";
import NameLinks from "./NameLinks";

/** @prop {object} day One day of `buildAgenda`. */
export default function AgendaDayRow({ day }) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  const isToday = day.date === useLocalDay().currentDate;
  return (
    <View className="flex-row items-start gap-3 py-2">
      <AgendaDate date={day.date} isToday={isToday} />
      <View className="flex-1">
        {isToday && isLargeText && (
          <View aria-hidden className="flex-row pt-1">
            <Pill tone="accent" label={strings.agenda.today} />
          </View>
        )}
        {day.nameDays.length > 0 ? (
          <NameLinks names={listEverydayNames(day.nameDays, language)} />
        ) : (
          <Typography weight="medium" color="textSecondary" className="py-3">
            {getSaintLabel(day.feasts[0], language)}
          </Typography>
        )}
        {day.holidays.map((holiday) => (
          <View key={holiday.id} className="flex-row pb-1.5">
            <Pill tone="holiday" icon="flag" label={getTitleLabel(holiday, language)} />
          </View>
        ))}
        {day.celebrants.length > 0 && <CelebrantChips celebrants={day.celebrants} />}
      </View>
    </View>
  );
}
