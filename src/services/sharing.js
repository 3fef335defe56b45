import { Share } from "react-native";

export const sharing = {
  /** Resolves to `{ isCancelled }`. Android never reports a cancelled share. */
  async shareText(message) {
    const { action } = await Share.share({ message });
    return { isCancelled: action === Share.dismissedAction };
  },
};
