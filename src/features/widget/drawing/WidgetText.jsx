import { TextWidget } from "react-native-android-widget";

import typography from "../../../shared/styles/typography.json";

/** A widget cannot grow or scroll, so its text follows the layout's `scale`, not the font scale. */
export default function WidgetText({ text, variant, weight, color, scale, lineCount = 1 }) {
  const { fontSize, lineHeight } = typography.textSizes[variant];
  return (
    <TextWidget
      text={text}
      allowFontScaling={false}
      maxLines={lineCount}
      truncate="END"
      style={{
        color,
        fontFamily: typography.fontFamilies[weight],
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
      }}
    />
  );
}
