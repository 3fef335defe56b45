import Chip from "../../../shared/components/Chip";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function MoreNamesChip({ count, onPress }) {
  const { strings } = useI18n();
  return (
    <Chip
      tone="outline"
      label={`+${count}`}
      aria-label={strings.agenda.moreNames(count)}
      onPress={onPress}
    />
  );
}
