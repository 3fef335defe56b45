import { View } from "react-native";

import IconButton from "../../../shared/components/IconButton";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";

/**
 * A card that opens a picker. The remaining props go to its `PreferenceRow`.
 * @prop {boolean} hasValue Replaces the chevron with a button that calls `onClear`.
 */
export default function OptionalChoiceRow({ hasValue, clearLabel, onClear, ...rowProps }) {
  return (
    <View className="flex-row items-center rounded-card bg-surface py-1">
      <View className="flex-1">
        <PreferenceRow trailing={hasValue ? false : undefined} {...rowProps} />
      </View>
      {hasValue && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={clearLabel}
          onPress={onClear}
        />
      )}
    </View>
  );
}
