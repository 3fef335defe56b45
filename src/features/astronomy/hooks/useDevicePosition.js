import { useEffect } from "react";

import { isSamePosition } from "../lib/storedPosition";
import {
  useDeviceLocationQuery,
  useStoredPositionQuery,
  useStorePositionMutation,
} from "../queries/locationQueries";

const NO_ACCESS_STATUSES = ["undetermined", "denied", "blocked"];

function getLocationResult({ data, isError }) {
  return isError ? { status: "failed" } : (data ?? { status: "locating" });
}

/**
 * Returns the `status` of `locateDevice`, or "locating" or "failed", with the current position,
 * else the stored one, else null. The stored position is erased when access ends.
 */
export function useDevicePosition(isEnabled) {
  const result = getLocationResult(useDeviceLocationQuery(isEnabled));
  const { data: previousPosition = null, isPending } = useStoredPositionQuery();
  const { mutate: storePosition } = useStorePositionMutation();

  const position = NO_ACCESS_STATUSES.includes(result.status)
    ? null
    : (result.position ?? previousPosition);
  const shouldStore = !isPending && !isSamePosition(position, previousPosition);

  useEffect(() => {
    if (shouldStore) {
      storePosition(position);
    }
  }, [shouldStore, position, storePosition]);

  return { status: result.status, position };
}
