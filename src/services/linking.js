import * as Linking from "expo-linking";

export const linking = {
  openSystemSettings: () => Linking.openSettings(),
};
