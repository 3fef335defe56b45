import { View } from "react-native";

import { FULL_MOON_PHASE } from "../lib/moon";

// The moon has the same colours in both themes.
const LIT_CLASS = "bg-[#F0D994]";
const UNLIT_CLASS = "bg-[#57505F]";

const CRATER_CLASSES = [
  "left-[22%] top-[20%] h-[22%] w-[22%]",
  "left-[56%] top-[24%] h-[15%] w-[15%]",
  "left-[66%] top-[46%] h-[19%] w-[19%]",
  "left-[32%] top-[64%] h-[13%] w-[13%]",
];

/**
 * The moon at its phase: a lit half and an unlit half under an ellipse, whose edge is the
 * terminator. The southern hemisphere sees it upside down, so it waxes from the left.
 */
export default function MoonDisc({ size, phase, illumination, latitude }) {
  const isWaxing = phase < FULL_MOON_PHASE;
  return (
    <View
      aria-hidden
      testID="moon-disc"
      className={`overflow-hidden rounded-full ${isWaxing ? "flex-row" : "flex-row-reverse"}`}
      style={{
        width: size,
        height: size,
        transform: [{ rotate: latitude < 0 ? "180deg" : "0deg" }],
      }}
    >
      <View className={`flex-1 ${UNLIT_CLASS}`} />
      <View className={`flex-1 ${LIT_CLASS}`} />
      <View
        testID="moon-terminator"
        className={`absolute h-full w-full rounded-full ${illumination > 0.5 ? LIT_CLASS : UNLIT_CLASS}`}
        style={{ transform: [{ scaleX: Math.abs(2 * illumination - 1) }] }}
      />
      {CRATER_CLASSES.map((craterClass) => (
        <View key={craterClass} className={`absolute rounded-full bg-[#00000012] ${craterClass}`} />
      ))}
    </View>
  );
}
