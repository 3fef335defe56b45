import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import BirthdayForm from "../components/BirthdayForm";
import BirthdaysQueryBoundary from "../components/BirthdaysQueryBoundary";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Edits the birthday of the route's `birthdayId`, or adds one without it. */
export default function BirthdayFormScreen({ route }) {
  const formStrings = useI18n().strings.birthdays.form;
  const birthdayId = route.params?.birthdayId;
  // The stored record keeps its contact link even while that contact cannot be resolved.
  const birthday = useStoredBirthdaysQuery().data?.find(({ id }) => id === birthdayId);
  return (
    <StackScreen title={birthdayId ? formStrings.editTitle : formStrings.newTitle}>
      <BirthdaysQueryBoundary>
        <BirthdayForm key={birthdayId} initialBirthday={birthday} />
      </BirthdaysQueryBoundary>
    </StackScreen>
  );
}
