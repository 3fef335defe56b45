import Ionicons from "@expo/vector-icons/Ionicons";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import WidgetText from "./WidgetText";

const TOKENS_BY_TONE = {
  accent: { background: "accentSubtle", text: "accent" },
  birthday: { background: "birthdaySubtle", text: "birthday" },
  neutral: { background: "surface", text: "textSecondary" },
};

export default function WidgetBadge({ badge: { label, tone, icon }, palette, scale }) {
  const color = palette[TOKENS_BY_TONE[tone].text];
  return (
    <FlexWidget
      style={{
        height: 26 * scale,
        flexDirection: "row",
        alignItems: "center",
        flexGap: 4 * scale,
        paddingHorizontal: 9 * scale,
        borderRadius: 13 * scale,
        backgroundColor: palette[TOKENS_BY_TONE[tone].background],
      }}
    >
      {/* `IconWidget` always follows the font scale, and would outgrow the badge. */}
      {icon && (
        <TextWidget
          text={String.fromCodePoint(Ionicons.glyphMap[icon])}
          allowFontScaling={false}
          style={{ color, fontFamily: "Ionicons", fontSize: 13 * scale }}
        />
      )}
      <WidgetText text={label} variant="caption" weight="semibold" color={color} scale={scale} />
    </FlexWidget>
  );
}
