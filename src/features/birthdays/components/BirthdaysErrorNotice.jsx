import { View } from "react-native";

import ReadErrorNotice from "../../../shared/components/ReadErrorNotice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Renders nothing unless the last read of the stored birthdays failed. */
export default function BirthdaysErrorNotice({ className }) {
  const { strings } = useI18n();
  const query = useStoredBirthdaysQuery();
  if (!query.isError) {
    return null;
  }
  return (
    <View className={className}>
      <ReadErrorNotice query={query} message={strings.birthdays.readFailedTitle} />
    </View>
  );
}
