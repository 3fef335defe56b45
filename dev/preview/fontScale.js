import { Dimensions } from "react-native";

import typography from "../../src/shared/styles/typography.json";

/** Imitates the phone's font size setting, which a browser does not have. */
export function applyFontScale(fontScale) {
  const style = document.createElement("style");
  style.textContent = Object.entries(typography.textSizes)
    .map(([name, { fontSize, lineHeight, maxFontScale = Infinity }]) => {
      const scale = Math.min(fontScale, maxFontScale);
      return `#root .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px }`;
    })
    .join("\n");
  document.head.append(style);
  Dimensions.get("window").fontScale = fontScale;
}
