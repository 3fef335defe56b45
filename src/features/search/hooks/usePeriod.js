import { useMemo } from "react";

import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useSelectedYear } from "../../calendar/hooks/useSelectedYear";

/** Returns the period of `getOccurrenceDate`, `{ currentDate, year }`, and the setter of its year. */
export function usePeriod(initialYear) {
  const { currentDate } = useLocalDay();
  const [year, setYear] = useSelectedYear(initialYear);
  return [useMemo(() => ({ currentDate, year }), [currentDate, year]), setYear];
}
