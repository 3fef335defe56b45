import * as Linking from "expo-linking";
import { Platform } from "react-native";

export const linking = {
  /** The syntax of an `sms:` URL depends on the platform. */
  platform: Platform.OS,
  /** Rejects when no app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
