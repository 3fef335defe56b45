import { useState } from "react";

import { getYear } from "../../../shared/lib/dates";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { MAX_YEAR } from "../lib/supportedRange";

const FUTURE_YEAR_COUNT = 10;

/** Returns the current year and the ten after it, as far as the calendar supports them. */
export function useSelectableYears() {
  const currentYear = getYear(useLocalDay().currentDate);
  const years = Array.from({ length: 1 + FUTURE_YEAR_COUNT }, (_, index) => currentYear + index);
  return years.filter((year) => year <= MAX_YEAR);
}

/** The state of a `YearSelector`. The year is null until one is chosen, and after it has ended. */
export function useSelectedYear(initialYear) {
  const [year, setYear] = useState(initialYear);
  return [useSelectableYears().includes(year) ? year : null, setYear];
}
