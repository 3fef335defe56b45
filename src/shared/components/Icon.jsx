import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "../providers/ThemeProvider";

/**
 * A decorative Ionicon; the control around it carries the label.
 * @prop {string} [color] A palette token.
 */
export default function Icon({ name, size = 22, color = "textPrimary" }) {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
