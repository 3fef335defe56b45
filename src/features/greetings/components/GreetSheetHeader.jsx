import { View } from "react-native";

import IconButton from "../../../shared/components/IconButton";
import ListRow from "../../../shared/components/ListRow";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { describeOccasionDate } from "../lib/celebrant";
import CelebrantAvatar from "./CelebrantAvatar";

export default function GreetSheetHeader({ celebrant, isMenuOpen, onToggleMenu }) {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const isLargeText = useIsLargeText();
  return (
    <View className="-mr-3 flex-row items-center pb-2">
      <ListRow
        role="heading"
        className="flex-1"
        title={celebrant.displayName}
        subtitle={describeOccasionDate(celebrant, currentDate, language)}
        leading={!isLargeText && <CelebrantAvatar celebrant={celebrant} />}
      />
      <IconButton
        icon={isMenuOpen ? "chevron-up" : "ellipsis-horizontal"}
        color="textSecondary"
        label={strings.greetings.moreOptions}
        aria-expanded={isMenuOpen}
        onPress={onToggleMenu}
      />
    </View>
  );
}
