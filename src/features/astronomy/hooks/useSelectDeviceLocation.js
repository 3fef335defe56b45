import { useOpenSystemSettingsMutation } from "../../../shared/hooks/useOpenSystemSettingsMutation";
import { hasAccess } from "../../../shared/lib/permissions";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { showToast } from "../../../shared/stores/toastStore";
import { useRequestLocationPermissionMutation } from "../queries/locationQueries";

/** Returns the handler that asks for permission and locates the phone. A refusal keeps the city. */
export function useSelectDeviceLocation() {
  const { strings } = useI18n();
  const { mutate: requestPermission } = useRequestLocationPermissionMutation();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const { mutate: openSystemSettings } = useOpenSystemSettingsMutation();

  function handlePermission(status) {
    if (hasAccess(status)) {
      updateSettings({ locationMode: "device" });
    } else if (status === "blocked") {
      showToast(strings.astronomy.fallbackReasons.blocked, {
        label: strings.common.openSystemSettings,
        onPress: openSystemSettings,
      });
    } else {
      showToast(strings.astronomy.fallbackReasons.denied);
    }
  }

  return () => requestPermission(undefined, { onSuccess: handlePermission });
}
