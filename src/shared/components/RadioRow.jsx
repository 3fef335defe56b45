import { View } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** @prop {string} [detail] Secondary text at the end of the row. */
export default function RadioRow({ label, detail, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-3 py-1"
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={24}
        color={isSelected ? "accent" : "textSecondary"}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography weight={isSelected ? "semibold" : "medium"}>{label}</Typography>
        {detail ? (
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        ) : null}
      </View>
    </Touchable>
  );
}
