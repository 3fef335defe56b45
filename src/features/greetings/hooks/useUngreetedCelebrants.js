import { getGreetingKey } from "../lib/greetingRecords";
import { useGreetingRecordsQuery } from "../queries/greetingQueries";

/** Returns the `celebrants` without a greeted mark, or undefined until the marks are read. */
export function useUngreetedCelebrants(celebrants) {
  const { data: records } = useGreetingRecordsQuery();
  const greetedKeys = new Set(records?.map(getGreetingKey));
  return records && celebrants.filter((celebrant) => !greetedKeys.has(getGreetingKey(celebrant)));
}
