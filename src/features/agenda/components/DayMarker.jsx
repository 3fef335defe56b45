import { View } from "react-native";

const SHAPE_CLASSES = {
  nameDay: "h-[7px] w-[7px] rounded-full bg-accent",
  birthday: "h-1.5 w-1.5 rotate-45 bg-birthday",
  holiday: "h-[3px] w-2.5 bg-holiday",
};

/** @prop {"nameDay" | "birthday" | "holiday"} type Drawn as a dot, a diamond or a dash. */
export default function DayMarker({ type }) {
  return <View className={SHAPE_CLASSES[type]} />;
}
