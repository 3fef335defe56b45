import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Chip from "../../../shared/components/Chip";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import LimitedAccessNotice from "../../contacts/components/LimitedAccessNotice";

/** The header of the checklist: the counts, and the button that selects all rows or none. */
export default function ContactBirthdaySummary({
  newCount,
  existingCount,
  areAllSelected,
  onToggleAll,
}) {
  const { fromContacts } = useI18n().strings.birthdays;
  return (
    <View className="gap-2">
      <LimitedAccessNotice />
      <Card tone="birthday">
        <Typography variant="heading">{fromContacts.newCount(newCount)}</Typography>
        <Typography variant="caption" color="birthday">
          {existingCount > 0 ? fromContacts.existingCount(existingCount) : fromContacts.instruction}
        </Typography>
      </Card>
      <View className="flex-row justify-end">
        <Chip
          tone="outline"
          label={areAllSelected ? fromContacts.selectNone : fromContacts.selectAll}
          onPress={onToggleAll}
        />
      </View>
    </View>
  );
}
