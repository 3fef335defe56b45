import { useWindowDimensions, View } from "react-native";

import DateBadge from "../../../shared/components/DateBadge";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { formatShortWeekday, formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { getDayOfMonth, getWeekday, SUNDAY } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";

const TODAY_CAPTION_WIDTH = 50;

/**
 * The date column of an agenda row, as wide as the "Today" caption in every row. At large text
 * that caption would leave no room for the names, so the row shows it as a pill instead.
 */
export default function AgendaDate({ date, isToday }) {
  const { language, strings } = useI18n();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const dateLabel = formatWeekdayDate(date, language);
  return (
    <View
      accessible
      role="heading"
      aria-label={isToday ? `${strings.agenda.today}, ${dateLabel}` : dateLabel}
      className="pt-1"
      style={{ minWidth: isLargeText ? 0 : TODAY_CAPTION_WIDTH * fontScale }}
    >
      <DateBadge
        day={getDayOfMonth(date)}
        caption={
          isToday && !isLargeText ? strings.agenda.today : formatShortWeekday(date, language)
        }
        color={isToday || getWeekday(date) === SUNDAY ? "accent" : undefined}
      />
    </View>
  );
}
