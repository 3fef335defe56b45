import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Touchable from "../../shared/components/Touchable";
import Typography from "../../shared/components/Typography";
import { useIsLargeText } from "../../shared/hooks/useIsLargeText";
import { hideToast, useToastStore } from "../../shared/stores/toastStore";
import { useKeyboardHeight } from "../hooks/useKeyboardHeight";

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;
/** Clears the tab bar, and the main button at the bottom of a form. */
const BOTTOM_MARGIN = 84;

export default function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const keyboardHeight = useKeyboardHeight();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  // A greeting opens another app, so the timeout starts again when the user returns.
  useEffect(() => {
    if (!toast || !isAppActive) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, isAppActive]);

  if (!toast) {
    return null;
  }

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  const bottom = insets.bottom + keyboardHeight + BOTTOM_MARGIN;
  return (
    <View className="absolute inset-x-margin" style={{ bottom }}>
      <Animated.View entering={FadeInDown.duration(180)}>
        <View className="min-h-touch flex-row flex-wrap items-center justify-end rounded-button bg-textPrimary">
          <Typography
            role="alert"
            variant="label"
            weight="medium"
            color="background"
            className={`px-4 py-3 ${isLargeText ? "w-full" : "flex-1"}`}
          >
            {toast.message}
          </Typography>
          {toast.action && (
            <Touchable onPress={runAction} className="min-h-touch justify-center pl-2 pr-4">
              <Typography variant="label" weight="bold" color="background" className="underline">
                {toast.action.label}
              </Typography>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
