import { MutationCache, QueryClient } from "@tanstack/react-query";

import { showToast } from "../shared/stores/toastStore";

/** A failed mutation shows its `meta.errorMessage` as a toast. */
export function createQueryClient() {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(_error, _variables, _context, mutation) {
        if (mutation.meta?.errorMessage) {
          showToast(mutation.meta.errorMessage);
        }
      },
    }),
    defaultOptions: {
      // Every query reads the device. Its data changes through a mutation, or while the app is
      // in the background.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: Infinity,
        refetchOnWindowFocus: "always",
        retry: false,
        retryOnMount: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
