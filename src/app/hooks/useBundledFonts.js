import { Commissioner_400Regular } from "@expo-google-fonts/commissioner/400Regular";
import { Commissioner_500Medium } from "@expo-google-fonts/commissioner/500Medium";
import { Commissioner_600SemiBold } from "@expo-google-fonts/commissioner/600SemiBold";
import { Commissioner_700Bold } from "@expo-google-fonts/commissioner/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

const FONTS = {
  Commissioner_400Regular,
  Commissioner_500Medium,
  Commissioner_600SemiBold,
  Commissioner_700Bold,
  ...Ionicons.font,
};

/** Returns whether loading has ended. After an error, text uses the system font. */
export function useBundledFonts() {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
}
