import { View } from "react-native";

import Typography from "../../../shared/components/Typography";

/** One value of the strip, after the symbol in `children`. */
export default function StripItem({ text, children }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Typography variant="label" className="shrink">
        {text}
      </Typography>
    </View>
  );
}
