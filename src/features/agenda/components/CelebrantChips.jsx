import { useState } from "react";
import { View } from "react-native";

import Pill from "../../../shared/components/Pill";
import Touchable from "../../../shared/components/Touchable";
import { useI18n } from "../../../shared/providers/I18nProvider";
import CelebrantChip from "../../greetings/components/CelebrantChip";

const INITIAL_CHIP_COUNT = 6;
const PAGE_SIZE = 40;

export default function CelebrantChips({ celebrants }) {
  const { strings } = useI18n();
  const [visibleCount, setVisibleCount] = useState(INITIAL_CHIP_COUNT);
  const hiddenCount = celebrants.length - visibleCount;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {celebrants.slice(0, visibleCount).map((celebrant) => (
        <CelebrantChip key={celebrant.personId} celebrant={celebrant} />
      ))}
      {hiddenCount > 0 && (
        <Touchable hitSlop={11} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          <Pill tone="neutral" label={strings.agenda.moreCelebrants(hiddenCount)} />
        </Touchable>
      )}
    </View>
  );
}
