import { useNavigation } from "@react-navigation/native";

import Notice from "../../../shared/components/Notice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Renders nothing unless the last read of the stored birthdays failed. */
export default function BirthdaysErrorNotice({ className }) {
  const navigation = useNavigation();
  const { strings } = useI18n();
  if (!useStoredBirthdaysQuery().isError) {
    return null;
  }
  return (
    <Notice
      isError
      className={className}
      message={strings.birthdays.readFailedTitle}
      action={{
        label: strings.birthdays.recoverData,
        onPress: () => navigation.navigate("DataRecovery"),
      }}
    />
  );
}
