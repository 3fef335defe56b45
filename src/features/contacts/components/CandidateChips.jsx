import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { getNameLabel } from "../../calendar/lib/labels";
import { findNameDay } from "../../calendar/lib/nameDays";

const MAX_CHIP_COUNT = 2;

/** The likeliest meanings of a nickname, under its contact's row. */
export default function CandidateChips({ displayName, candidateIds, onSelect, onShowMore }) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  return (
    <View className={`-mt-1.5 flex-row flex-wrap gap-x-2 ${isLargeText ? "" : "pl-14"}`}>
      {candidateIds.slice(0, MAX_CHIP_COUNT).map((nameDayId) => {
        const nameDay = findNameDay(nameDayId);
        const name = getNameLabel(nameDay, language);
        return (
          <Chip
            key={nameDayId}
            tone="accent"
            label={name}
            aria-label={`${displayName}: ${name}`}
            onPress={() => onSelect(nameDay)}
          />
        );
      })}
      <Chip
        tone="outline"
        label="…"
        aria-label={`${displayName}: ${strings.contacts.otherName}`}
        onPress={onShowMore}
      />
    </View>
  );
}
