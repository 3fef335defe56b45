import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import { useI18n } from "../../shared/providers/I18nProvider";
import { useTheme } from "../../shared/providers/ThemeProvider";

export default function NavigationProvider({ children }) {
  const { isDark, palette } = useTheme();
  const { strings } = useI18n();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [isDark, palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => strings.common.appName }}>
      {children}
    </NavigationContainer>
  );
}
