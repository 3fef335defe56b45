import { Image } from "react-native";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useTheme } from "../../../shared/providers/ThemeProvider";

/** Captures of the real widgets; docs/widgets.md says how to renew them. */
const IMAGES = {
  A: {
    el: { light: require("../assets/a-el-light.png"), dark: require("../assets/a-el-dark.png") },
    en: { light: require("../assets/a-en-light.png"), dark: require("../assets/a-en-dark.png") },
  },
  B: {
    el: { light: require("../assets/b-el-light.png"), dark: require("../assets/b-el-dark.png") },
    en: { light: require("../assets/b-en-light.png"), dark: require("../assets/b-en-dark.png") },
  },
};
const IMAGE_STYLE = { width: "100%", height: 128 };

export default function StyleImage({ widgetStyle }) {
  const { language } = useI18n();
  const { isDark } = useTheme();
  const source = IMAGES[widgetStyle][language][isDark ? "dark" : "light"];
  return <Image aria-hidden source={source} resizeMode="contain" style={IMAGE_STYLE} />;
}
