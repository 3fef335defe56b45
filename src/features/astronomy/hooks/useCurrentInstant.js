import { useQuery } from "@tanstack/react-query";

import { MILLISECONDS_PER_MINUTE } from "../../../shared/lib/durations";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { astronomyKeys } from "../queries/astronomyKeys";

/** Returns the current instant, and renders again each minute. */
export function useCurrentInstant() {
  const { clock } = useServices();
  return useQuery({
    queryKey: astronomyKeys.currentInstant,
    queryFn: () => clock.getNow(),
    initialData: () => clock.getNow(),
    refetchInterval: MILLISECONDS_PER_MINUTE,
    gcTime: 0,
  }).data;
}
