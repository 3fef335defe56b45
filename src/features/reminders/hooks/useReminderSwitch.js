import { useOpenSystemSettingsMutation } from "../../../shared/hooks/useOpenSystemSettingsMutation";
import { hasAccess } from "../../../shared/lib/permissions";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import {
  useNotificationsPermissionQuery,
  useRequestNotificationsPermissionMutation,
} from "../queries/notificationQueries";

/** The reminder is enabled only with the permission too, so enabling it asks for that. */
export function useReminderSwitch() {
  const { reminderEnabled } = useSettings();
  const { data: permissionStatus } = useNotificationsPermissionQuery();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const { mutate: requestPermission } = useRequestNotificationsPermissionMutation();
  const { mutate: openSystemSettings } = useOpenSystemSettingsMutation();

  function setEnabled(isEnabled) {
    updateSettings({ reminderEnabled: isEnabled });
    if (isEnabled && permissionStatus === "blocked") {
      openSystemSettings();
    } else if (isEnabled && !hasAccess(permissionStatus)) {
      requestPermission();
    }
  }

  return { isEnabled: reminderEnabled && hasAccess(permissionStatus), setEnabled };
}
