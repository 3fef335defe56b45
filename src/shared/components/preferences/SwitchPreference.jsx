import { View } from "react-native";

import PreferenceRow from "./PreferenceRow";

/** The whole row is the switch, so it is one large touch target and one screen reader stop. */
export default function SwitchPreference({ isEnabled, onChange, ...rowProps }) {
  return (
    <PreferenceRow
      role="switch"
      aria-checked={isEnabled}
      onPress={() => onChange(!isEnabled)}
      trailing={
        <View
          className={`h-7 w-12 justify-center rounded-full ${isEnabled ? "items-end bg-accent px-[3px]" : "items-start bg-border px-1.5"}`}
        >
          <View
            className={`rounded-full ${isEnabled ? "h-[22px] w-[22px] bg-onAccent" : "h-4 w-4 bg-textSecondary"}`}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
