import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { Platform, View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { useI18n } from "../providers/I18nProvider";
import { useTheme } from "../providers/ThemeProvider";
import typography from "../styles/typography.json";
import RadioRow from "./RadioRow";

const CONTROL_STYLE = { height: 48, borderRadius: 16 };
// The native iOS control looks a font up by its PostScript name.
const FONT_FAMILY =
  Platform.OS === "ios" ? "Commissioner-SemiBold" : typography.fontFamilies.semibold;
const SLIDER_STYLE = { borderRadius: 14 };

/**
 * The platform's segmented control. Its segments cannot grow, so large text gets radio rows.
 * @prop {{ value: any, label: string }[]} options
 */
export default function SegmentedChoice({ options, selectedValue, onSelect }) {
  const { isDark, palette } = useTheme();
  const { strings } = useI18n();
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <View role="radiogroup">
        {options.map(({ value, label }) => (
          <RadioRow
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    );
  }

  const labels = options.map(({ label }) => label);
  const font = {
    fontFamily: FONT_FAMILY,
    fontSize: typography.textSizes.label.fontSize,
    fontWeight: "normal",
  };
  return (
    <SegmentedControl
      values={labels}
      // Android reads the test ids to screen readers.
      testIDS={labels}
      accessibilityHintSeperator={strings.common.outOf}
      selectedIndex={options.findIndex(({ value }) => value === selectedValue)}
      onChange={({ nativeEvent }) => onSelect(options[nativeEvent.selectedSegmentIndex].value)}
      appearance={isDark ? "dark" : "light"}
      backgroundColor={palette.surface}
      tintColor={isDark ? palette.border : palette.background}
      fontStyle={{ ...font, color: palette.textSecondary }}
      activeFontStyle={{ ...font, color: palette.textPrimary }}
      style={CONTROL_STYLE}
      sliderStyle={SLIDER_STYLE}
    />
  );
}
