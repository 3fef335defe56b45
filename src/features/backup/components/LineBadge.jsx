import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function LineBadge({ line }) {
  const { strings } = useI18n();
  return (
    <View className="min-w-12 items-center rounded-button bg-surface px-2 py-1">
      <Typography variant="caption" color="textSecondary">
        {strings.backup.import.line}
      </Typography>
      <Typography weight="bold">{line}</Typography>
    </View>
  );
}
