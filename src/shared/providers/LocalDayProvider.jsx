import { useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";

import { MILLISECONDS_PER_MINUTE } from "../lib/durations";
import { readLocalDay } from "../lib/localDay";
import { useServices } from "./ServicesProvider";

const LocalDayContext = createContext(null);

/** Returns `{ currentDate, timeZone }`, and renders again when either changes. */
export function useLocalDay() {
  return useContext(LocalDayContext);
}

export default function LocalDayProvider({ children }) {
  const { clock } = useServices();
  const { data: localDay } = useQuery({
    queryKey: ["localDay"],
    queryFn: () => readLocalDay(clock),
    initialData: () => readLocalDay(clock),
    // A read at the start of each minute catches midnight, and a changed clock or time zone.
    refetchInterval: () =>
      MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE),
  });
  return <LocalDayContext value={localDay}>{children}</LocalDayContext>;
}
