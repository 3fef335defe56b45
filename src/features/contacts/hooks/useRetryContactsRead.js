import { useQueryClient } from "@tanstack/react-query";

import { contactKeys } from "../queries/contactKeys";

/** Returns the function that reads the permission, the contacts and the user's choices again. */
export function useRetryContactsRead() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: contactKeys.all });
}
