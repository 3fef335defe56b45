import { View } from "react-native";

import { TONES } from "../styles/tones";
import Icon from "./Icon";
import Typography from "./Typography";

/** A short label on a rounded ground. */
export default function Pill({ label, icon, tone = "primary" }) {
  const { containerClass, contentColor } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-chip px-2.5 py-1 ${containerClass}`}
    >
      {icon && <Icon name={icon} size={13} color={contentColor} />}
      <Typography variant="caption" weight="semibold" color={contentColor} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
