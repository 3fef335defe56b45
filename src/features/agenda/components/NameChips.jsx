import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import { usePagedItems } from "../../../shared/hooks/usePagedItems";
import { useOpenNameDetail } from "../hooks/useOpenNameDetail";
import MoreNamesChip from "./MoreNamesChip";

/**
 * Chips that open Name Detail. They are paged, since All Saints has hundreds of names.
 * @prop {object[]} names Entries of `dayNames.js`.
 * @prop {number} [year] The year that Name Detail opens at.
 */
export default function NameChips({ names, year, initialCount = 24, className = "" }) {
  const openNameDetail = useOpenNameDetail(year);
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(names, initialCount);
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {visibleItems.map((dayName) => (
        <Chip key={dayName.label} label={dayName.label} onPress={() => openNameDetail(dayName)} />
      ))}
      {hiddenCount > 0 && <MoreNamesChip count={hiddenCount} onPress={showNextPage} />}
    </View>
  );
}
