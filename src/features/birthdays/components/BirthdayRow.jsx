import { View } from "react-native";

import ListRow from "../../../shared/components/ListRow";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import {
  formatRelativeDate,
  formatShortDayMonth,
  formatShortWeekday,
  formatWeekdayDate,
} from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import CelebrantAvatar from "../../greetings/components/CelebrantAvatar";
import { describeBirthday } from "../lib/describeBirthday";

/** A birthday after today. The remaining props go to the row. */
export default function BirthdayRow({ celebrant, daysLeft, ...rowProps }) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  const { displayName, date, age } = celebrant;
  const relativeDate = formatRelativeDate(date, useLocalDay().currentDate, language);
  const shortDate = `${formatShortWeekday(date, language)} ${formatShortDayMonth(date, language)}`;
  const description = describeBirthday(shortDate, age, language);
  const label = [
    displayName,
    describeBirthday(formatWeekdayDate(date, language), age, language),
    relativeDate,
    celebrant.isFavorite && strings.greetings.favorite,
  ];
  return (
    <ListRow
      aria-label={label.filter(Boolean).join(", ")}
      title={displayName}
      subtitle={isLargeText ? `${description}\n${relativeDate}` : description}
      leading={<CelebrantAvatar celebrant={celebrant} />}
      trailing={
        !isLargeText && (
          <View className="items-end">
            <Typography variant="heading">{daysLeft}</Typography>
            <Typography variant="caption" color="textSecondary">
              {strings.birthdays.dayUnit(daysLeft)}
            </Typography>
          </View>
        )
      }
      {...rowProps}
    />
  );
}
