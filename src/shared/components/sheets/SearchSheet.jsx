import { BottomSheetFlatList, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlay } from "../../hooks/useOverlay";
import Layer from "../Layer";
import SearchField from "../SearchField";
import Typography from "../Typography";
import SheetModal from "./SheetModal";

const SNAP_POINTS = ["100%"];

/**
 * A full-height sheet with a search field over a virtualised list, for pickers.
 * The remaining props go to the list.
 */
export default function SearchSheet({
  title,
  searchLabel,
  query,
  onChangeQuery,
  onClose,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const overlayId = useOverlay(onClose);
  return (
    <SheetModal
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      onClose={onClose}
    >
      <Layer overlayId={overlayId} className="flex-1">
        <View className="gap-3 px-margin pb-2 pt-1">
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <SearchField
            InputComponent={BottomSheetTextInput}
            label={searchLabel}
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <BottomSheetFlatList
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 20 }}
          {...listProps}
        />
      </Layer>
    </SheetModal>
  );
}
