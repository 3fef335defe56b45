import { useQuery } from "@tanstack/react-query";

import { useStorageMutation } from "../../../shared/hooks/useStorageMutation";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { storedGreetingRecords, updateGreetingRecords } from "../lib/greetingRecords";

const GREETING_RECORDS_QUERY_KEY = ["greetingRecords"];

export function useGreetingRecordsQuery(select) {
  const { storage } = useServices();
  return useQuery({
    queryKey: GREETING_RECORDS_QUERY_KEY,
    queryFn: () => storedGreetingRecords.read(storage),
    select,
  });
}

/** The mutation takes whether `celebrant` has been greeted. */
export function useSetGreetedMutation(celebrant) {
  const { currentDate } = useLocalDay();
  return useStorageMutation(GREETING_RECORDS_QUERY_KEY, (storage, isGreeted) =>
    updateGreetingRecords(storage, { celebrant, isGreeted, currentDate }),
  );
}
