import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { TextInput } from "react-native";

import { useTheme } from "../providers/ThemeProvider";

cssInterop(BottomSheetTextInput, { className: "style" });

/**
 * A bare text input in the app's type and colours.
 * @prop {Component} [InputComponent] `BottomSheetTextInput` inside a sheet.
 */
export default function Input({ InputComponent = TextInput, ...inputProps }) {
  const { palette } = useTheme();
  return (
    <InputComponent
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      className="min-h-touch min-w-0 flex-1 py-3 font-medium text-body text-textPrimary"
      {...inputProps}
    />
  );
}
