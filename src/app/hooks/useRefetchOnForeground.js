import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Reads the date, the permissions and the contacts again when the user returns to the app. */
export function useRefetchOnForeground() {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => {
      subscription.remove();
      // Android can recreate the activity in the same JavaScript runtime.
      focusManager.setFocused(undefined);
    };
  }, []);
}
