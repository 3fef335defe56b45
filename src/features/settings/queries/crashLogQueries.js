import { useMutation, useQuery } from "@tanstack/react-query";

import { useStorageMutation } from "../../../shared/hooks/useStorageMutation";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { formatCrashLog } from "../lib/formatCrashLog";

const CRASH_LOG_QUERY_KEY = ["crashLog"];

export function useCrashLogQuery() {
  const { crashReporter } = useServices();
  return useQuery({
    queryKey: CRASH_LOG_QUERY_KEY,
    queryFn: () => crashReporter.listEntries(),
    refetchOnMount: "always",
  });
}

export function useClearCrashLogMutation() {
  const { crashReporter } = useServices();
  return useStorageMutation(CRASH_LOG_QUERY_KEY, () => crashReporter.clearEntries());
}

export function useShareCrashLogMutation() {
  const { sharing } = useServices();
  const { strings } = useI18n();
  return useMutation({
    mutationFn: (entries) => sharing.shareText(formatCrashLog(entries)),
    meta: { errorMessage: strings.settings.crashLog.shareFailed },
  });
}
