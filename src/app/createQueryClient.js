import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { showToast } from "../shared/stores/toastStore";

/** Every failure goes to `crashReporter`. A failed mutation also shows its `meta.errorMessage`. */
export function createQueryClient(crashReporter) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.report(error) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        crashReporter.report(error);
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
