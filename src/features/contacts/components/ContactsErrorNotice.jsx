import Notice from "../../../shared/components/Notice";
import ReadErrorNotice from "../../../shared/components/ReadErrorNotice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useRetryContactsRead } from "../hooks/useRetryContactsRead";
import { useLinkRecordsQuery } from "../queries/linkQueries";

/** Explains the `isError` of `useContactLinks`. */
export default function ContactsErrorNotice() {
  const { strings } = useI18n();
  const retryRead = useRetryContactsRead();
  const linkRecordsQuery = useLinkRecordsQuery();

  if (linkRecordsQuery.isError) {
    return (
      <ReadErrorNotice query={linkRecordsQuery} message={strings.contacts.choicesUnreadable} />
    );
  }
  return (
    <Notice
      isError
      message={strings.contacts.readFailed}
      action={{ label: strings.common.retry, onPress: retryRead }}
    />
  );
}
