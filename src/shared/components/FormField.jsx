import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import Typography from "./Typography";

/** A `label` above a control, which needs its own `aria-label`, and `errorMessage` beneath. */
export default function FormField({ label, errorMessage, className = "", children }) {
  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(`${label}: ${errorMessage}`);
    }
  }, [label, errorMessage]);

  return (
    <View className={`gap-1.5 ${className}`}>
      <Typography aria-hidden variant="caption" color="textSecondary" className="px-1">
        {label}
      </Typography>
      {children}
      {errorMessage && (
        <Typography role="alert" variant="caption" color="accent" className="px-1">
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}
