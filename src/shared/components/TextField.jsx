import { useState } from "react";
import { View } from "react-native";

import FormField from "./FormField";
import Input from "./Input";

/** A labelled form field with its `errorMessage` beneath. The remaining props go to the input. */
export default function TextField({ label, errorMessage, className = "", ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderClass = isFocused ? "border-textSecondary" : "border-surface";
  return (
    <FormField label={label} errorMessage={errorMessage} className={className}>
      <View
        className={`flex-row rounded-button border bg-surface px-4 ${errorMessage ? "border-accent" : focusBorderClass}`}
      >
        <Input
          aria-label={label}
          accessibilityHint={errorMessage}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
    </FormField>
  );
}
