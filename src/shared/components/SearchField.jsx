import { View } from "react-native";

import { useI18n } from "../providers/I18nProvider";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Input from "./Input";

/** @prop {string} label The placeholder, also read by screen readers. */
export default function SearchField({ label, value, onChangeText, className = "", ...inputProps }) {
  const { strings } = useI18n();
  return (
    <View className={`flex-row items-center gap-2 rounded-button bg-surface pl-3.5 ${className}`}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={strings.common.clear}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
