import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { hasAccess } from "../../../shared/lib/permissions";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { matchContacts, writeAutomaticMatches } from "../lib/automaticMatches";
import { contactKeys } from "../queries/contactKeys";
import { useDeviceContactsQuery } from "../queries/contactQueries";
import { useContactsPermissionQuery } from "../queries/permissionQueries";

/** An account sync sends a burst of change events. */
const CHANGE_DEBOUNCE_MS = 1000;

function useRefetchOnContactsChange() {
  const { contacts } = useServices();
  const queryClient = useQueryClient();
  const canSubscribe = hasAccess(useContactsPermissionQuery().data);

  useEffect(() => {
    if (!canSubscribe) {
      return undefined;
    }
    let timer;
    const refetchContacts = () =>
      queryClient.invalidateQueries({ queryKey: contactKeys.deviceContacts });
    const unsubscribe = contacts.subscribeToChanges(() => {
      clearTimeout(timer);
      timer = setTimeout(refetchContacts, CHANGE_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [canSubscribe, contacts, queryClient]);
}

/** Keeps the automatic matches in step with the phone's contacts. */
export function useContactsSync() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const { englishNamesEnabled } = useSettings();
  const { data: deviceContacts } = useDeviceContactsQuery();
  const { mutate: storeMatches } = useMutation({
    mutationFn: (matches) => writeAutomaticMatches(storage, matches),
  });
  useRefetchOnContactsChange();

  useEffect(() => {
    if (deviceContacts) {
      const matches = matchContacts(deviceContacts, { englishNamesEnabled });
      queryClient.setQueryData(contactKeys.automaticMatches, matches);
      storeMatches(matches);
    }
  }, [deviceContacts, englishNamesEnabled, queryClient, storeMatches]);
}
