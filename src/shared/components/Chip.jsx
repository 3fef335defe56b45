import { View } from "react-native";

import { TONES } from "../styles/tones";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/**
 * A small button. Its 36 dp shape sits in a 48 dp touch target, so wrapped rows need no gap.
 * @prop {boolean} [isSelected] For a chip that is one of several choices.
 */
export default function Chip({ label, icon, tone = "neutral", isSelected, ...touchableProps }) {
  const { containerClass, contentColor } = TONES[isSelected ? "primary" : tone];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      className="min-w-touch max-w-full py-1.5"
      {...touchableProps}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-chip px-3.5 py-1 ${containerClass}`}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Typography variant="label" color={contentColor} className="shrink">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
