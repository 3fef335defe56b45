import { View } from "react-native";

import Typography from "../../../shared/components/Typography";

/**
 * A caption over a value, announced as one item.
 * @prop {string} [spokenLabel] Replaces a `label` that is ambiguous without its card.
 */
export default function LabeledValue({
  label,
  spokenLabel = label,
  value,
  variant = "heading",
  className,
}) {
  return (
    <View accessible aria-label={`${spokenLabel}, ${value}`} className={className}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant={variant}>{value}</Typography>
    </View>
  );
}
