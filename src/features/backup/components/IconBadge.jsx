import { View } from "react-native";

import Icon from "../../../shared/components/Icon";

/** An icon on a tinted disc, at the start of a row. */
export default function IconBadge({ name }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-accentSubtle">
      <Icon name={name} color="accent" />
    </View>
  );
}
