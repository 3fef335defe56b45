import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useStorageMutation } from "../../../shared/hooks/useStorageMutation";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { locateDevice } from "../lib/locateDevice";
import { storedPosition } from "../lib/storedPosition";
import { astronomyKeys } from "./astronomyKeys";

export function useDeviceLocationQuery(isEnabled) {
  const services = useServices();
  return useQuery({
    queryKey: astronomyKeys.deviceLocation,
    queryFn: () => locateDevice(services),
    enabled: isEnabled,
  });
}

export function useStoredPositionQuery() {
  const { storage } = useServices();
  return useQuery({
    queryKey: astronomyKeys.storedPosition,
    queryFn: () => storedPosition.read(storage),
  });
}

/** The user did not ask for this write, so its failure shows no toast. */
export function useStorePositionMutation() {
  return useStorageMutation(astronomyKeys.storedPosition, storedPosition.overwrite, {
    errorMessage: null,
  });
}

export function useRequestLocationPermissionMutation() {
  const { location } = useServices();
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess() {
      // Returning this promise would keep the mutation pending until the fix arrives.
      queryClient.resetQueries({ queryKey: astronomyKeys.deviceLocation });
    },
    meta: { errorMessage: strings.astronomy.fallbackReasons.failed },
  });
}
