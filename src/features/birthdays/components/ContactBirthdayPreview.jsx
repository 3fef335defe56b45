import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import EmptyState from "../../../shared/components/EmptyState";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import ContactsEmptyState from "../../contacts/components/ContactsEmptyState";
import LimitedAccessNotice from "../../contacts/components/LimitedAccessNotice";
import { useRetryContactsRead } from "../../contacts/hooks/useRetryContactsRead";
import { useContactBirthdays } from "../hooks/useContactBirthdays";
import { useAddBirthdaysMutation } from "../queries/birthdayMutations";
import ContactBirthdayChecklist from "./ContactBirthdayChecklist";

/** The checklist of new birthdays in the contacts, or the reason why there is none. */
export default function ContactBirthdayPreview() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { strings } = useI18n();
  const { fromContacts } = strings.birthdays;
  const { comparison, isLoading, isError } = useContactBirthdays();
  const retryRead = useRetryContactsRead();
  const { mutate: addBirthdays, isPending } = useAddBirthdaysMutation();

  function confirmAddition(_result, candidates) {
    haptics.playConfirmation();
    showToast(fromContacts.added(candidates.length));
    navigation.goBack();
  }

  function renderEmptyState() {
    if (isLoading) {
      return <SkeletonRows rowCount={6} />;
    }
    if (isError) {
      return (
        <EmptyState
          title={fromContacts.readFailed}
          action={{ label: strings.common.retry, onPress: retryRead }}
        />
      );
    }
    return (
      <ContactsEmptyState
        noResultsText={
          comparison?.existingCount > 0 ? fromContacts.allAdded : fromContacts.noneFound
        }
      />
    );
  }

  if (comparison?.newPeople.length > 0) {
    return (
      <ContactBirthdayChecklist
        {...comparison}
        isPending={isPending}
        onAdd={(candidates) => addBirthdays(candidates, { onSuccess: confirmAddition })}
      />
    );
  }
  return (
    <ScrollView contentContainerClassName="px-margin">
      <LimitedAccessNotice />
      {renderEmptyState()}
    </ScrollView>
  );
}
