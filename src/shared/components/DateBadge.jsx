import { View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import Typography from "./Typography";

/**
 * A day number over a short caption, at the start of a row.
 * @prop {string} [color] A palette token for both lines.
 */
export default function DateBadge({ day, caption, color }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`items-center ${isLargeText ? "min-w-16" : "min-w-12"}`}>
      <Typography variant="heading" weight="bold" color={color}>
        {day}
      </Typography>
      <Typography variant="caption" color={color ?? "textSecondary"}>
        {caption}
      </Typography>
    </View>
  );
}
