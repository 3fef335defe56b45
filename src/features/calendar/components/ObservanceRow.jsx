import { View } from "react-native";

import Notice from "../../../shared/components/Notice";
import Pill from "../../../shared/components/Pill";
import Typography from "../../../shared/components/Typography";
import { formatFullDate, formatRelativeDate, formatWeekday } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getTitleLabel } from "../lib/labels";
import DayMonthBadge from "./DayMonthBadge";

/**
 * @prop {object} observance A public holiday or a world day, with its `date`.
 * @prop {boolean} isNext Adds the days that are left.
 */
export default function ObservanceRow({ observance, isNext }) {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const { date, longWeekendDayCount, mayBeMoved } = observance;
  const title = getTitleLabel(observance, language);
  const isPast = date < currentDate;
  const color = isPast ? "textSecondary" : undefined;
  const status = isPast
    ? strings.calendar.past
    : isNext && formatRelativeDate(date, currentDate, language);
  const longWeekend = longWeekendDayCount
    ? strings.calendar.longWeekend(longWeekendDayCount)
    : null;
  return (
    <View>
      <View
        accessible
        aria-label={[title, formatFullDate(date, language), status, longWeekend]
          .filter(Boolean)
          .join(", ")}
        className="min-h-[58px] flex-row items-center gap-3 py-1.5"
      >
        <DayMonthBadge date={date} color={isNext ? "accent" : color} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Typography weight={isPast ? "regular" : "semibold"} color={color}>
              {title}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {[formatWeekday(date, language), status].filter(Boolean).join(" · ")}
            </Typography>
          </View>
          {longWeekend && <Pill tone={isPast ? "neutral" : "holiday"} label={longWeekend} />}
        </View>
      </View>
      {mayBeMoved && <Notice className="my-1.5" message={strings.calendar.labourDayNote} />}
    </View>
  );
}
