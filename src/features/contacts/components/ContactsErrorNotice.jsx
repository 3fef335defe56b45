import { useQueryClient } from "@tanstack/react-query";

import Notice from "../../../shared/components/Notice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { contactKeys } from "../queries/contactKeys";

export default function ContactsErrorNotice() {
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  const retryRead = () => queryClient.invalidateQueries({ queryKey: contactKeys.all });
  return (
    <Notice
      isError
      message={strings.contacts.readFailed}
      action={{ label: strings.common.retry, onPress: retryRead }}
    />
  );
}
