import { useMemo } from "react";

import { buildAgenda } from "../lib/buildAgenda";
import { usePeople } from "./usePeople";

/** Returns the `days` of `buildAgenda`. While `isLoading`, they may lack celebrants. */
export function useAgenda(startDate, dayCount) {
  const { contactLinks, birthdays, isLoading } = usePeople();
  const days = useMemo(
    () => buildAgenda({ startDate, dayCount, contactLinks, birthdays }),
    [startDate, dayCount, contactLinks, birthdays],
  );
  return { days, isLoading };
}
