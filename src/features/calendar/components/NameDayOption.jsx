import DateBadge from "../../../shared/components/DateBadge";
import ListRow from "../../../shared/components/ListRow";
import { formatDayMonth, formatShortMonth } from "../../../shared/i18n/formatDate";
import { getDayOfMonth } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getNameLabel, getSaintLabel } from "../lib/labels";
import { getNextNameDayDate } from "../lib/nameDays";

/** @prop {string} matchedName The variant that the query found, shown after the everyday form. */
export default function NameDayOption({ nameDay, matchedName, onPress }) {
  const { language } = useI18n();
  const { currentDate } = useLocalDay();
  const date = getNextNameDayDate(nameDay, currentDate);
  const name = getNameLabel(nameDay, language);
  const variant = getNameLabel(nameDay, language, matchedName);
  const title = variant === name ? name : `${name} (${variant})`;
  const saint = getSaintLabel(nameDay, language);
  return (
    <ListRow
      aria-label={[title, date && formatDayMonth(date, language), saint].filter(Boolean).join(", ")}
      title={title}
      subtitle={saint}
      leading={
        date && (
          <DateBadge
            day={getDayOfMonth(date)}
            caption={formatShortMonth(date, language)}
            color={nameDay.isPrimary ? "accent" : undefined}
          />
        )
      }
      onPress={onPress}
    />
  );
}
