import { useQuery } from "@tanstack/react-query";

import { useServices } from "../../../shared/providers/ServicesProvider";
import { readBirthdays } from "../lib/birthdayStorage";

export const BIRTHDAYS_QUERY_KEY = ["birthdays"];

/** The records as stored. Their `contactId` may be stale; `useBirthdays` resolves it. */
export function useStoredBirthdaysQuery() {
  const { storage } = useServices();
  return useQuery({ queryKey: BIRTHDAYS_QUERY_KEY, queryFn: () => readBirthdays(storage) });
}
