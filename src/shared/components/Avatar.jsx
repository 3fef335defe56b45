import { Image, View } from "react-native";

import { getInitials } from "../lib/initials";
import { TONES } from "../styles/tones";
import Icon from "./Icon";
import Typography from "./Typography";

/** The photo covers the initials, which therefore show while it loads or if it is missing. */
export default function Avatar({ displayName, photoUri, tone = "accent" }) {
  const { containerClass, contentColor } = TONES[tone];
  const initials = getInitials(displayName);
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center overflow-hidden rounded-full ${containerClass}`}
    >
      {initials ? (
        <Typography variant="compact" color={contentColor}>
          {initials}
        </Typography>
      ) : (
        <Icon name="person" size={18} color={contentColor} />
      )}
      {photoUri && <Image source={{ uri: photoUri }} className="absolute h-11 w-11" />}
    </View>
  );
}
