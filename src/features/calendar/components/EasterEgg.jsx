import { View } from "react-native";

/** The upper half of a stretched circle on the lower half of a round one, with a painted band. */
export default function EasterEgg() {
  return (
    <View aria-hidden className="h-[42px] w-8">
      <View className="h-[26px] overflow-hidden">
        <View className="mt-[9px] h-8 w-8 scale-y-[1.56] rounded-full bg-onAccent" />
      </View>
      <View className="absolute top-[9px] h-8 w-8 rounded-full bg-onAccent" />
      <View className="absolute inset-x-0 top-[18px] h-3 flex-row items-center justify-evenly border-y-2 border-accent">
        <View className="h-1 w-1 rounded-full bg-accent" />
        <View className="h-1 w-1 rounded-full bg-accent" />
        <View className="h-1 w-1 rounded-full bg-accent" />
      </View>
    </View>
  );
}
