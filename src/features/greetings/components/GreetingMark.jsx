import { View } from "react-native";

import Icon from "../../../shared/components/Icon";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** The end of a celebrant's row: a check once greeted, and a prompt until then. */
export default function GreetingMark({ isGreeted }) {
  const { strings } = useI18n();
  const isLargeText = useIsLargeText();
  if (isGreeted) {
    return <Icon name="checkmark-circle" size={28} color="accent" />;
  }
  if (isLargeText) {
    return <Icon name="chatbubble-outline" size={28} color="accent" />;
  }
  return (
    <View className="rounded-chip bg-accentSubtle px-3.5 py-1.5">
      <Typography variant="label" color="accent">
        {strings.greetings.greet}
      </Typography>
    </View>
  );
}
