import { BottomSheetBackdrop } from "@gorhom/bottom-sheet";
import { useEffect, useState } from "react";

import { useI18n } from "../../providers/I18nProvider";

/** The second half of a double tap must not close the sheet that the first half opened. */
const PRESS_DELAY_MS = 400;

export default function SheetBackdrop(backdropProps) {
  const { strings } = useI18n();
  const [isPressable, setIsPressable] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsPressable(true), PRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      pressBehavior={isPressable ? "close" : "collapse"}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={strings.common.close}
      accessibilityHint={strings.common.closeSheetHint}
    />
  );
}
