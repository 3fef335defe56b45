import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useI18n } from "../providers/I18nProvider";
import { useServices } from "../providers/ServicesProvider";

/**
 * Returns a mutation that awaits `write(storage, variables)` and makes its result the data of
 * `queryKey`. A failed write shows `options.errorMessage` as a toast: by default a general one,
 * and for null none.
 */
export function useStorageMutation(queryKey, write, options) {
  const { storage } = useServices();
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => write(storage, variables),
    onSuccess: (value) => queryClient.setQueryData(queryKey, value),
    meta: { errorMessage: strings.common.saveFailed, ...options },
  });
}
