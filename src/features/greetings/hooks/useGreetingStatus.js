import { countDaysBetween } from "../../../shared/lib/dates";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { getGreetingKey } from "../lib/greetingRecords";
import { useGreetingRecordsQuery } from "../queries/greetingQueries";

/** Returns `{ isDue, isGreeted }`. Only an occasion of today or yesterday is due, and has a mark. */
export function useGreetingStatus(celebrant) {
  const elapsedDayCount = countDaysBetween(celebrant.date, useLocalDay().currentDate);
  const { data: hasRecord = false } = useGreetingRecordsQuery((records) =>
    records.map(getGreetingKey).includes(getGreetingKey(celebrant)),
  );
  const isDue = elapsedDayCount === 0 || elapsedDayCount === 1;
  return { isDue, isGreeted: isDue && hasRecord };
}
