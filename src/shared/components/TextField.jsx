import { useState } from "react";
import { View } from "react-native";

import Input from "./Input";
import Typography from "./Typography";

/** A labelled form field with its `errorMessage` beneath. The remaining props go to the input. */
export default function TextField({ label, errorMessage, className = "", ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderClass = isFocused ? "border-textSecondary" : "border-surface";
  return (
    <View className={`gap-1.5 ${className}`}>
      <Typography aria-hidden variant="caption" color="textSecondary" className="px-1">
        {label}
      </Typography>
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
      {errorMessage && (
        <Typography
          role="alert"
          aria-live="polite"
          variant="caption"
          color="accent"
          className="px-1"
        >
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}
