import { Text } from "react-native";

import typography from "../styles/typography.json";

const VARIANTS = {
  display: { sizeClass: "text-display", defaultWeight: "bold" },
  title: { sizeClass: "text-title", defaultWeight: "bold" },
  heading: { sizeClass: "text-heading", defaultWeight: "semibold" },
  body: { sizeClass: "text-body", defaultWeight: "regular" },
  label: { sizeClass: "text-label", defaultWeight: "semibold" },
  caption: { sizeClass: "text-caption", defaultWeight: "medium" },
  // These sit in shapes that cannot grow, such as an avatar or a cell of the month grid.
  compact: { sizeClass: "text-compact", defaultWeight: "semibold" },
  compactCaption: { sizeClass: "text-compactCaption", defaultWeight: "medium" },
  tab: { sizeClass: "text-tab", defaultWeight: "medium" },
};

const WEIGHT_CLASSES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const COLOR_CLASSES = {
  textPrimary: "text-textPrimary",
  textSecondary: "text-textSecondary",
  background: "text-background",
  accent: "text-accent",
  onAccent: "text-onAccent",
  birthday: "text-birthday",
  holiday: "text-holiday",
};

/**
 * All text of the app.
 * @prop {string} [weight] Overrides the weight of `variant`.
 * @prop {string} [color] A palette token.
 */
export default function Typography({
  variant = "body",
  weight = VARIANTS[variant].defaultWeight,
  color = "textPrimary",
  className = "",
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={typography.textSizes[variant].maxFontScale}
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
