import { BottomSheetBackdrop } from "@gorhom/bottom-sheet";

import { useI18n } from "../../providers/I18nProvider";

export default function SheetBackdrop(backdropProps) {
  const { strings } = useI18n();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={strings.common.close}
      accessibilityHint={strings.common.closeSheetHint}
    />
  );
}
