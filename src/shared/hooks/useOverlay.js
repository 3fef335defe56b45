import { useEffect, useEffectEvent, useId } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { addOverlay, removeOverlay } from "../stores/overlayStore";

/**
 * Registers a mounted sheet or dialog as the topmost layer, and returns its id for `Layer`.
 * Android's back button calls `onClose` before it reaches the navigator.
 */
export function useOverlay(onClose) {
  const overlayId = useId();
  const closeOverlay = useEffectEvent(() => onClose());

  useEffect(() => {
    Keyboard.dismiss();
    addOverlay({ id: overlayId, close: () => closeOverlay() });
    return () => removeOverlay(overlayId);
  }, [overlayId]);

  useEffect(() => {
    if (Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return overlayId;
}
