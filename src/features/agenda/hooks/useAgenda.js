import { useMemo } from "react";

import { useBirthdays } from "../../birthdays/hooks/useBirthdays";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { buildAgenda } from "../lib/buildAgenda";

/** Returns the `days` of `buildAgenda`. While `isLoading`, they may lack celebrants. */
export function useAgenda(startDate, dayCount) {
  const { contactLinks, isLoading: areLinksLoading } = useContactLinks();
  const { birthdays, isLoading: areBirthdaysLoading } = useBirthdays();
  const days = useMemo(
    () => buildAgenda({ startDate, dayCount, contactLinks, birthdays }),
    [startDate, dayCount, contactLinks, birthdays],
  );
  return { days, isLoading: areLinksLoading || areBirthdaysLoading };
}
