import DateBadge from "../../../shared/components/DateBadge";
import { formatShortMonth } from "../../../shared/i18n/formatDate";
import { getDayOfMonth } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function DayMonthBadge({ date, color }) {
  const { language } = useI18n();
  return (
    <DateBadge day={getDayOfMonth(date)} caption={formatShortMonth(date, language)} color={color} />
  );
}
