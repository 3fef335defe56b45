import { useMutation } from "@tanstack/react-query";

import { useI18n } from "../providers/I18nProvider";
import { useServices } from "../providers/ServicesProvider";

export function useOpenSystemSettingsMutation() {
  const { linking } = useServices();
  const { strings } = useI18n();
  return useMutation({
    mutationFn: () => linking.openSystemSettings(),
    meta: { errorMessage: strings.common.systemSettingsFailed },
  });
}
