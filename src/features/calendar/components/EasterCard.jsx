import { formatFullDate, formatRelativeDate } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getEasterDate } from "../lib/easter";
import DateCard from "./DateCard";
import EasterEgg from "./EasterEgg";

export default function EasterCard({ year }) {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const date = getEasterDate(year);
  return (
    <DateCard
      overline={`${strings.calendar.easter} · ${formatRelativeDate(date, currentDate, language)}`}
      title={formatFullDate(date, language)}
    >
      <EasterEgg />
    </DateCard>
  );
}
