import { StatusBar } from "expo-status-bar";
import { colorScheme, useColorScheme, vars } from "nativewind";
import { createContext, useContext, useLayoutEffect } from "react";
import { View } from "react-native";

import palettes from "../styles/palettes.json";

const THEMES = {
  light: { isDark: false, palette: palettes.light, cssVariables: vars(palettes.light) },
  dark: { isDark: true, palette: palettes.dark, cssVariables: vars(palettes.dark) },
};

const ThemeContext = createContext(THEMES.light);

/** Returns `{ isDark, palette }`, for props that cannot take a class name. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** @prop {"system" | "light" | "dark"} preference */
export default function ThemeProvider({ preference, children }) {
  const theme = useColorScheme().colorScheme === "dark" ? THEMES.dark : THEMES.light;

  // Setting the native appearance also themes the keyboard and the system pickers.
  useLayoutEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <View className="flex-1" style={theme.cssVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
