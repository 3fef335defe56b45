import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import Button from "../../../shared/components/Button";
import EmptyState from "../../../shared/components/EmptyState";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Shows the loading or error state of the stored birthdays, and `children` once they are read. */
export default function BirthdaysQueryBoundary({ children }) {
  const navigation = useNavigation();
  const { strings } = useI18n();
  const { data: birthdays, isPending, refetch } = useStoredBirthdaysQuery();
  if (birthdays) {
    return children;
  }
  return (
    <ScrollView contentContainerClassName="px-margin">
      {isPending ? (
        <SkeletonRows rowCount={5} />
      ) : (
        <EmptyState
          title={strings.birthdays.readFailedTitle}
          message={strings.birthdays.readFailedMessage}
          action={{ label: strings.common.retry, onPress: refetch }}
        >
          <Button
            tone="neutral"
            className="min-w-48 max-w-full"
            label={strings.common.recoverData}
            onPress={() => navigation.navigate("DataRecovery")}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}
