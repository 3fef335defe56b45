import { View } from "react-native";

import Icon from "../../../shared/components/Icon";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** The end of a `MatchingRow`. It is not a control: the whole row is the button. */
export default function LinkIndicator({ link }) {
  const { strings } = useI18n();
  const isLargeText = useIsLargeText();

  if (link.ignored) {
    return <Icon name="eye-off-outline" size={20} color="textSecondary" />;
  }
  if (link.nameDayId === null && !isLargeText) {
    return (
      <View className="rounded-chip border border-border px-3.5 py-1.5">
        <Typography variant="label">{strings.contacts.choose}</Typography>
      </View>
    );
  }
  return (
    <>
      {link.isFavorite && <Icon name="star" size={16} color="accent" />}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </>
  );
}
