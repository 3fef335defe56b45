import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { closeOverlays } from "../stores/overlayStore";

/**
 * Opens Today on a tap outside the app, such as on a notification or the widget.
 * `subscribeToTaps(listener)` must be stable, and return the function that unsubscribes.
 */
export function useOpenTodayOnTap(subscribeToTaps) {
  const navigation = useNavigation();

  useEffect(() => {
    let unsubscribeFromTaps;

    function openToday() {
      closeOverlays();
      navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
    }

    // A new listener may receive the tap that launched the app, so it waits for the navigator.
    function subscribeWhenReady() {
      if (navigation.isReady()) {
        unsubscribeFromTaps ??= subscribeToTaps(openToday);
      }
    }

    subscribeWhenReady();
    const unsubscribeFromReady = navigation.addListener("ready", subscribeWhenReady);
    return () => {
      unsubscribeFromReady();
      unsubscribeFromTaps?.();
    };
  }, [navigation, subscribeToTaps]);
}
