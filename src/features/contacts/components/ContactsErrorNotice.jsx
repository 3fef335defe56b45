import { useNavigation } from "@react-navigation/native";

import Notice from "../../../shared/components/Notice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useRetryContactsRead } from "../hooks/useRetryContactsRead";
import { useLinkRecordsQuery } from "../queries/linkQueries";

/** Explains the `isError` of `useContactLinks`. */
export default function ContactsErrorNotice() {
  const { strings } = useI18n();
  const navigation = useNavigation();
  const retryRead = useRetryContactsRead();
  const { isError: areChoicesUnreadable, refetch: refetchChoices } = useLinkRecordsQuery();

  async function recoverChoices() {
    const { isError } = await refetchChoices();
    if (isError) {
      navigation.navigate("DataRecovery");
    }
  }

  return areChoicesUnreadable ? (
    <Notice
      isError
      message={strings.contacts.choicesUnreadable}
      action={{ label: strings.contacts.recoverChoices, onPress: recoverChoices }}
    />
  ) : (
    <Notice
      isError
      message={strings.contacts.readFailed}
      action={{ label: strings.common.retry, onPress: retryRead }}
    />
  );
}
