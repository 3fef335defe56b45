import { formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { describeOccasion } from "../lib/celebrant";

/** Returns what a screen reader says of `celebrant`: person, occasion, date and marks. */
export function useCelebrantLabel(celebrant, isGreeted = false) {
  const { language, strings } = useI18n();
  return [
    celebrant.displayName,
    describeOccasion(celebrant, language),
    formatWeekdayDate(celebrant.date, language),
    celebrant.isFavorite && strings.greetings.favorite,
    isGreeted && strings.greetings.greeted,
  ]
    .filter(Boolean)
    .join(", ");
}
