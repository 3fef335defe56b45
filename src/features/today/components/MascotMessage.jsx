import { useWindowDimensions, View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import BouncingMascot from "./BouncingMascot";

const NARROW_WINDOW_WIDTH = 360;

function useMascotWidth() {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  if (useIsLargeText()) {
    return 64;
  }
  return isNarrow ? 104 : 140;
}

/** @prop {string} text Its parts between asterisks are highlighted. */
export default function MascotMessage({ variant, text }) {
  const mascotWidth = useMascotWidth();
  const textParts = text.split("*").map((part, partIndex) =>
    partIndex % 2 === 0 ? (
      part
    ) : (
      <Typography key={partIndex} weight="bold" color="accent">
        {part}
      </Typography>
    ),
  );
  return (
    <View className="flex-row items-center gap-2">
      <BouncingMascot variant={variant} width={mascotWidth} />
      <View className="flex-1 justify-center rounded-button border border-border px-3.5 py-2.5">
        <View className="absolute -left-[7px] h-3 w-3 rotate-45 border-b border-l border-border bg-background" />
        <Typography weight="medium">{textParts}</Typography>
      </View>
    </View>
  );
}
