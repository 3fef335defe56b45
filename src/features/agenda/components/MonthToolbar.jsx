import { useState } from "react";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import Icon from "../../../shared/components/Icon";
import IconButton from "../../../shared/components/IconButton";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { formatMonth } from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import MonthPickerSheet from "./MonthPickerSheet";

/** An absent `onPrevious` or `onNext` disables its arrow, and an absent `onToday` hides its chip. */
export default function MonthToolbar({ monthStart, onSelectMonth, onPrevious, onNext, onToday }) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = formatMonth(monthStart, language);
  const year = getYear(monthStart);
  return (
    <View className={`pb-1 ${isLargeText ? "" : "flex-row"}`}>
      <Touchable
        aria-label={`${month} ${year}`}
        aria-live="polite"
        accessibilityHint={strings.agenda.chooseMonth}
        className="min-h-touch shrink grow flex-row flex-wrap content-center gap-x-1.5"
        onPress={() => setIsPickerOpen(true)}
      >
        <Typography variant="heading">{month}</Typography>
        <View className="flex-row items-center gap-1">
          <Typography variant="heading" weight="regular" color="textSecondary">
            {year}
          </Typography>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </View>
      </Touchable>
      <View className="-mr-4 flex-row items-center justify-end">
        {onToday && (
          <Chip
            tone="accent"
            label={strings.agenda.today}
            aria-label={strings.agenda.backToToday}
            onPress={onToday}
          />
        )}
        <IconButton
          icon="chevron-back"
          size={22}
          label={strings.agenda.previousMonth}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <IconButton
          icon="chevron-forward"
          size={22}
          label={strings.agenda.nextMonth}
          disabled={!onNext}
          onPress={onNext}
        />
      </View>
      {isPickerOpen && (
        <MonthPickerSheet
          monthStart={monthStart}
          onSelect={onSelectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
