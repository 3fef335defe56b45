import { View } from "react-native";

import { TONES } from "../styles/tones";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/**
 * A tinted note inside a screen. With an `action`, the whole note is its button.
 * @prop {{ label: string, onPress: Function }} [action]
 */
export default function Notice({ message, action, isError = false, className = "" }) {
  const { containerClass, contentColor } = TONES[isError ? "accent" : "holiday"];
  const Container = action ? Touchable : View;
  return (
    <Container
      accessible
      onPress={action?.onPress}
      className={`flex-row items-center gap-3 rounded-card p-4 ${containerClass} ${className}`}
    >
      <Icon
        name={isError ? "alert-circle-outline" : "information-circle-outline"}
        color={contentColor}
      />
      <View className="flex-1">
        <Typography variant="label" weight="medium">
          {message}
        </Typography>
        {action && (
          <Typography variant="label" color={contentColor}>
            {action.label}
          </Typography>
        )}
      </View>
    </Container>
  );
}
