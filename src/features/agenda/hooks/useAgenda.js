import { useMemo } from "react";

import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { buildAgenda } from "../lib/buildAgenda";

/** Returns the `days` of `buildAgenda`. While `isLoading`, they may lack celebrants. */
export function useAgenda(startDate, dayCount) {
  const { contactLinks, isLoading } = useContactLinks();
  const days = useMemo(
    () => buildAgenda({ startDate, dayCount, contactLinks, birthdays: [] }),
    [startDate, dayCount, contactLinks],
  );
  return { days, isLoading };
}
