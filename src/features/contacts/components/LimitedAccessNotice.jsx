import Notice from "../../../shared/components/Notice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import {
  useContactsPermissionQuery,
  usePresentAccessPickerMutation,
} from "../queries/permissionQueries";

/** Shows only while iOS shares a selection of the contacts. */
export default function LimitedAccessNotice() {
  const { strings } = useI18n();
  const { data: status } = useContactsPermissionQuery();
  const { mutate: presentAccessPicker } = usePresentAccessPickerMutation();

  if (status !== "limited") {
    return null;
  }
  return (
    <Notice
      message={strings.contacts.limitedAccess}
      action={{ label: strings.contacts.shareMoreContacts, onPress: presentAccessPicker }}
    />
  );
}
