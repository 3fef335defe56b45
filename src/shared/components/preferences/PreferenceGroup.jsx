import { View } from "react-native";

import Typography from "../Typography";

/** A card of preference rows under an optional `title`. */
export default function PreferenceGroup({ title, children }) {
  return (
    <View className="gap-1.5">
      {title && (
        <Typography role="heading" variant="caption" color="textSecondary" className="px-1">
          {title}
        </Typography>
      )}
      <View className="rounded-card bg-surface py-0.5">{children}</View>
    </View>
  );
}
