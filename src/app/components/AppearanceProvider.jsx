import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import I18nProvider from "../../shared/providers/I18nProvider";
import ThemeProvider from "../../shared/providers/ThemeProvider";
import { useSettings, useSettingsQuery } from "../../shared/settings/settingsQueries";
import { useBundledFonts } from "../hooks/useBundledFonts";
import { useLanguage } from "../hooks/useLanguage";

/** Keeps the splash screen until the fonts, the theme and the language are known. */
export default function AppearanceProvider({ children }) {
  const areFontsReady = useBundledFonts();
  const areSettingsReady = useSettingsQuery().isFetched;
  const { theme } = useSettings();
  const language = useLanguage();
  const isReady = areFontsReady && areSettingsReady;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <I18nProvider language={language}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </I18nProvider>
  );
}
