import { View } from "react-native";

import Pill from "../../../shared/components/Pill";
import Touchable from "../../../shared/components/Touchable";
import { usePagedItems } from "../../../shared/hooks/usePagedItems";
import { useI18n } from "../../../shared/providers/I18nProvider";
import CelebrantChip from "../../greetings/components/CelebrantChip";

const INITIAL_CHIP_COUNT = 6;

export default function CelebrantChips({ celebrants }) {
  const { strings } = useI18n();
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(celebrants, INITIAL_CHIP_COUNT);
  return (
    <View className="flex-row flex-wrap gap-1.5 pb-1">
      {visibleItems.map((celebrant) => (
        <CelebrantChip key={celebrant.personId} celebrant={celebrant} />
      ))}
      {hiddenCount > 0 && (
        <Touchable hitSlop={11} onPress={showNextPage}>
          <Pill tone="neutral" label={strings.agenda.moreCelebrants(hiddenCount)} />
        </Touchable>
      )}
    </View>
  );
}
