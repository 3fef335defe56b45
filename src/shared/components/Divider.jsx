import { Image, View } from "react-native";

import dotImage from "../assets/divider-dot.png";
import { useTheme } from "../providers/ThemeProvider";

const IMAGE_STYLE = { width: "100%", height: 2 };

/** A dotted line. It is a repeated image, because iOS draws one-sided dotted borders unreliably. */
export default function Divider({ className }) {
  const { palette } = useTheme();
  return (
    <View aria-hidden className={className}>
      <Image source={dotImage} resizeMode="repeat" tintColor={palette.border} style={IMAGE_STYLE} />
    </View>
  );
}
