import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "../../../shared/providers/ServicesProvider";

/** Opens Today when the user taps a notification, including the tap that launched the app. */
export function useOpenTodayOnTap() {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    let unsubscribeFromTaps;

    function openToday() {
      navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
    }

    // The service keeps a tap until there is a listener, so subscribing can wait for the navigator.
    function subscribeWhenReady() {
      if (navigation.isReady()) {
        unsubscribeFromTaps ??= notifications.subscribeToTaps(openToday);
      }
    }

    subscribeWhenReady();
    const unsubscribeFromReady = navigation.addListener("ready", subscribeWhenReady);
    return () => {
      unsubscribeFromReady();
      unsubscribeFromTaps?.();
    };
  }, [navigation, notifications]);
}
