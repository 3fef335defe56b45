import EmptyState from "../../../shared/components/EmptyState";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useAddressBook } from "../hooks/useAddressBook";
import { useContactsAccessPrompt } from "../hooks/useContactsAccessPrompt";
import { useRetryContactsRead } from "../hooks/useRetryContactsRead";

/**
 * Says why a list of contacts has no rows.
 * @prop {{ title: string, message: string }} noResultsText For when a filter removed them all.
 */
export default function ContactsEmptyState({ noResultsText }) {
  const { strings } = useI18n();
  const accessPrompt = useContactsAccessPrompt();
  const { addressBook, isError } = useAddressBook();
  const retryRead = useRetryContactsRead();

  if (accessPrompt) {
    return <EmptyState {...accessPrompt} />;
  }
  if (addressBook) {
    return (
      <EmptyState
        {...(addressBook.contacts.length > 0 ? noResultsText : strings.contacts.noContacts)}
      />
    );
  }
  if (isError) {
    return (
      <EmptyState
        title={strings.contacts.readFailed}
        message={strings.common.errorMessage}
        action={{ label: strings.common.retry, onPress: retryRead }}
      />
    );
  }
  return <SkeletonRows rowCount={6} />;
}
