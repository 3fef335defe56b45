import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SheetBackdrop from "./SheetBackdrop";
import SheetBackground from "./SheetBackground";
import SheetHandle from "./SheetHandle";

const TOP_MARGIN = 24;
const CLOSED_INDEX = -1;

/** The base of `Sheet` and `SearchSheet`. It opens when mounted and closes when unmounted. */
export default function SheetModal({ onClose, ...modalProps }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    modal.present();
    return () => modal.dismiss();
  }, []);

  function handleDismiss() {
    // The library also calls this after an unmount, when the owner may show another sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={insets.top + TOP_MARGIN}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // A change of height interrupts the closing animation, and `onDismiss` is then never called.
      onAnimate={(_fromIndex, toIndex) => toIndex === CLOSED_INDEX && handleDismiss()}
      onDismiss={handleDismiss}
      {...modalProps}
    />
  );
}
