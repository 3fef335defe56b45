import { useEffect, useMemo } from "react";

import { getYear } from "../../../shared/lib/dates";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { usePeople } from "../../agenda/hooks/usePeople";
import { createSearchIndex } from "../lib/searchIndex";

export function useSearchIndex() {
  const { contactLinks, birthdays, isLoading } = usePeople();
  const year = getYear(useLocalDay().currentDate);
  const searchIndex = useMemo(
    () => createSearchIndex({ contactLinks, birthdays, year }),
    [contactLinks, birthdays, year],
  );

  useEffect(() => {
    searchIndex.prepareTerms();
  }, [searchIndex]);

  return { searchIndex, isLoading };
}
