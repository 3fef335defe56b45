import { View } from "react-native";

import { useI18n } from "../providers/I18nProvider";

/** The loading state of a list of people. */
export default function SkeletonRows({ rowCount }) {
  const { strings } = useI18n();
  return (
    <View accessible role="progressbar" aria-label={strings.common.loading}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="h-[58px] flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-full bg-surface" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-2/5 rounded-full bg-surface" />
            <View className="h-3 w-3/5 rounded-full bg-surface" />
          </View>
        </View>
      ))}
    </View>
  );
}
