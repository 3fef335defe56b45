import { useQuery } from "@tanstack/react-query";

import { useServices } from "../../../shared/providers/ServicesProvider";
import { listPreservedEntries } from "../lib/recovery";

export function useHasPreservedDataQuery() {
  const { storage } = useServices();
  return useQuery({
    queryKey: ["hasPreservedData"],
    queryFn: async () => (await listPreservedEntries(storage)).length > 0,
  });
}
