import Notice from "../../../shared/components/Notice";
import SkeletonRows from "../../../shared/components/SkeletonRows";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useAddressBook } from "../../contacts/hooks/useAddressBook";
import { useContactsAccessPrompt } from "../../contacts/hooks/useContactsAccessPrompt";
import { useRetryContactsRead } from "../../contacts/hooks/useRetryContactsRead";

/** Explains why a person has no number to choose: there is none, or the contacts are not read. */
export default function MissingNumberNotice({ contactId }) {
  const { common, contacts, greetings } = useI18n().strings;
  const { addressBook, isError } = useAddressBook();
  const accessPrompt = useContactsAccessPrompt();
  const retryRead = useRetryContactsRead();

  if (!contactId || addressBook) {
    return <Notice className="mt-1" message={greetings.noNumber} />;
  }
  if (accessPrompt) {
    return (
      <Notice className="mt-1" message={greetings.numberNeedsAccess} action={accessPrompt.action} />
    );
  }
  if (isError) {
    const retryAction = { label: common.retry, onPress: retryRead };
    return <Notice isError className="mt-1" message={contacts.readFailed} action={retryAction} />;
  }
  return <SkeletonRows rowCount={1} />;
}
