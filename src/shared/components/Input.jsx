import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { TextInput } from "react-native";

import { useI18n } from "../providers/I18nProvider";
import { useTheme } from "../providers/ThemeProvider";

cssInterop(BottomSheetTextInput, { className: "style" });

/**
 * A bare text input in the app's type and colours.
 * @prop {Component} [InputComponent] `BottomSheetTextInput` inside a sheet.
 */
export default function Input({ InputComponent = TextInput, ...inputProps }) {
  const { strings } = useI18n();
  const { palette } = useTheme();
  return (
    <InputComponent
      placeholderTextColor={palette.textSecondary}
      // iOS labels the button above a number pad in English.
      inputAccessoryViewButtonLabel={strings.common.enterKeys[inputProps.enterKeyHint]}
      cursorColor={palette.accent}
      className={`min-w-0 flex-1 py-3 font-medium text-body text-textPrimary ${inputProps.multiline ? "min-h-32" : "min-h-touch"}`}
      {...inputProps}
    />
  );
}
