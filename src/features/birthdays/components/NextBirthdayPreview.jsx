import { View } from "react-native";

import Pill from "../../../shared/components/Pill";
import { formatRelativeDate } from "../../../shared/i18n/formatDate";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { describeBirthday } from "../lib/describeBirthday";
import { getNextBirthday } from "../lib/nextBirthday";
import { validateBirthday } from "../lib/validateBirthday";

/** The days left and the age that the form's `values` give, once they are valid. */
export default function NextBirthdayPreview({ values }) {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const { birthday } = validateBirthday(values, currentDate);
  if (!birthday) {
    return null;
  }
  const { date, age } = getNextBirthday(birthday, currentDate);
  const dateLabel = strings.birthdays.form.nextBirthday(
    formatRelativeDate(date, currentDate, language),
  );
  return (
    <View className="flex-row pt-2.5">
      <Pill tone="birthday" icon="gift" label={describeBirthday(dateLabel, age, language)} />
    </View>
  );
}
