import * as Haptics from "expo-haptics";

export const haptics = {
  playConfirmation: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
