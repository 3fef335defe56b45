import { BottomSheetFlatList, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlay } from "../../hooks/useOverlay";
import { useI18n } from "../../providers/I18nProvider";
import IconButton from "../IconButton";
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
  const { strings } = useI18n();
  const overlayId = useOverlay(onClose);
  return (
    <SheetModal
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      onClose={onClose}
    >
      <Layer overlayId={overlayId} onAccessibilityEscape={onClose} className="flex-1">
        <View className="px-margin pb-2">
          <View className="-mr-3 flex-row items-center">
            <Typography role="heading" variant="heading" className="flex-1">
              {title}
            </Typography>
            <IconButton
              icon="close"
              color="textSecondary"
              label={strings.common.cancel}
              onPress={onClose}
            />
          </View>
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
