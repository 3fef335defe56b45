import { View } from "react-native";

import IconButton from "../../../shared/components/IconButton";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { formatFullDate, formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { addDays, getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** Steps `date` by one day. On any day but `currentDate`, the date is a button that returns to it. */
export default function DayStepper({ date, currentDate, onChange }) {
  const { language, strings } = useI18n();
  const isToday = date === currentDate;
  const DateContainer = isToday ? View : Touchable;
  const formatDate = getYear(date) === getYear(currentDate) ? formatWeekdayDate : formatFullDate;
  return (
    <View className="flex-row items-center px-1.5">
      <IconButton
        icon="chevron-back"
        size={20}
        color="textSecondary"
        label={strings.astronomy.previousDay}
        onPress={() => onChange(addDays(date, -1))}
      />
      <View aria-live="polite" className="flex-1">
        <DateContainer
          onPress={isToday ? undefined : () => onChange(currentDate)}
          className="min-h-touch justify-center"
        >
          <Typography weight="semibold" className="text-center">
            {formatDate(date, language)}
          </Typography>
          {!isToday && (
            <Typography variant="caption" weight="semibold" color="accent" className="text-center">
              {strings.astronomy.backToToday}
            </Typography>
          )}
        </DateContainer>
      </View>
      <IconButton
        icon="chevron-forward"
        size={20}
        color="textSecondary"
        label={strings.astronomy.nextDay}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
