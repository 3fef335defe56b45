import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlay } from "../../hooks/useOverlay";
import Layer from "../Layer";
import Typography from "../Typography";
import SheetModal from "./SheetModal";

/**
 * A bottom sheet as tall as its content. Render it to open it.
 * @prop {Function} onClose Must stop rendering the sheet.
 */
export default function Sheet({ title, onClose, children, ...modalProps }) {
  const insets = useSafeAreaInsets();
  const overlayId = useOverlay(onClose);
  return (
    <SheetModal onClose={onClose} {...modalProps}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Layer
          overlayId={overlayId}
          onAccessibilityEscape={onClose}
          className="px-margin pb-5 pt-1"
        >
          {title && (
            <Typography role="heading" variant="heading" className="pb-2">
              {title}
            </Typography>
          )}
          {children}
        </Layer>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
