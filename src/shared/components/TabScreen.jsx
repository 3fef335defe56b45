import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Typography from "./Typography";

/**
 * The frame of a tab: a small `overline` above the title, with `actions` beside them.
 * The content scrolls itself and sets its own margin.
 */
export default function TabScreen({ overline, title, actions, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-margin pb-2 pt-3">
        <View className="max-w-full">
          <Typography variant="caption" color="textSecondary">
            {overline}
          </Typography>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
        </View>
        <View className="flex-row items-center">{actions}</View>
      </View>
      {children}
    </View>
  );
}
