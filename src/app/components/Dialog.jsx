import { ScrollView, View } from "react-native";

import Button from "../../shared/components/Button";
import Typography from "../../shared/components/Typography";
import { useOverlay } from "../../shared/hooks/useOverlay";
import { useI18n } from "../../shared/providers/I18nProvider";
import { hideDialog } from "../../shared/stores/dialogStore";

/** The confirmation that `showDialog` opens. */
export default function Dialog({ title, message, confirmLabel, cancelLabel, onConfirm }) {
  const { strings } = useI18n();
  useOverlay(hideDialog);

  function confirmDialog() {
    hideDialog();
    onConfirm();
  }

  return (
    <View className="absolute inset-0 justify-center bg-black/50 px-7 py-12">
      <View
        role="alertdialog"
        aria-modal
        onAccessibilityEscape={hideDialog}
        className="shrink rounded-sheet border border-border bg-background"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography color="textSecondary">{message}</Typography>
        </ScrollView>
        <View className="gap-2 px-5 pb-5">
          <Button label={confirmLabel} onPress={confirmDialog} />
          <Button
            label={cancelLabel ?? strings.common.cancel}
            tone="neutral"
            onPress={hideDialog}
          />
        </View>
      </View>
    </View>
  );
}
