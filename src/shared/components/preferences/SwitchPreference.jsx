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
          className={`w-12 rounded-full p-[3px] ${isEnabled ? "items-end bg-accent" : "items-start bg-border"}`}
        >
          <View
            className={`h-[22px] w-[22px] rounded-full ${isEnabled ? "bg-onAccent" : "bg-textSecondary"}`}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
