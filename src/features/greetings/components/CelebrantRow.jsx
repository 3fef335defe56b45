import Avatar from "../../../shared/components/Avatar";
import ListRow from "../../../shared/components/ListRow";
import { formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { describeOccasion } from "../lib/celebrant";

export default function CelebrantRow({ celebrant }) {
  const { language } = useI18n();
  const occasion = describeOccasion(celebrant, language);
  return (
    <ListRow
      aria-label={`${celebrant.displayName}, ${occasion}, ${formatWeekdayDate(celebrant.date, language)}`}
      title={celebrant.displayName}
      subtitle={occasion}
      leading={<Avatar displayName={celebrant.displayName} />}
    />
  );
}
