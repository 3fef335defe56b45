import { useEffect, useState } from "react";

import { getYear } from "../../../shared/lib/dates";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useBirthdays } from "../../birthdays/hooks/useBirthdays";
import { useContactLinks } from "../../contacts/hooks/useContactLinks";
import { buildSearchIndex } from "../lib/searchIndex";

/** Builds `searchIndex` in short tasks, so that typing stays responsive. It is null until then. */
export function useSearchIndex() {
  const { contactLinks, isLoading: areLinksLoading } = useContactLinks();
  const { birthdays, isLoading: areBirthdaysLoading } = useBirthdays();
  const year = getYear(useLocalDay().currentDate);
  const [searchIndex, setSearchIndex] = useState(null);

  useEffect(() => {
    const steps = buildSearchIndex({ contactLinks, birthdays, year });
    let timeoutId = setTimeout(runStep);

    function runStep() {
      const { done, value } = steps.next();
      if (done) {
        setSearchIndex(value);
      } else {
        timeoutId = setTimeout(runStep);
      }
    }

    return () => clearTimeout(timeoutId);
  }, [contactLinks, birthdays, year]);

  return { searchIndex, isLoading: areLinksLoading || areBirthdaysLoading || searchIndex === null };
}
