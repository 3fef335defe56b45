import { View } from "react-native";

/** Replaces the library's background, which screen readers announce in English. */
export default function SheetBackground({ style }) {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-background" />;
}
