import { useOpenSystemSettingsMutation } from "../../../shared/hooks/useOpenSystemSettingsMutation";
import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import {
  useContactsPermissionQuery,
  useRequestContactsPermissionMutation,
} from "../queries/permissionQueries";

/** Returns `{ title, message, action }` for a missing contacts permission, otherwise null. */
export function useContactsAccessPrompt() {
  const { strings } = useI18n();
  const { data: status } = useContactsPermissionQuery();
  const { mutate: requestPermission } = useRequestContactsPermissionMutation();
  const { mutate: openSystemSettings } = useOpenSystemSettingsMutation();

  if (status === undefined || hasAccess(status)) {
    return null;
  }
  const action =
    status === "blocked"
      ? { label: strings.common.openSystemSettings, onPress: openSystemSettings }
      : { label: strings.contacts.allowAccess, onPress: requestPermission };
  return { ...strings.contacts.access[status], action };
}
