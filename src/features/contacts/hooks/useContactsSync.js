import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useStorageMutation } from "../../../shared/hooks/useStorageMutation";
import { hasAccess } from "../../../shared/lib/permissions";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { bindRecords } from "../lib/linkRecords";
import { storedContactLinks } from "../lib/linkStorage";
import { writeCachedLinks } from "../lib/matchCache";
import { contactKeys } from "../queries/contactKeys";
import { useAddressBookQuery } from "../queries/contactQueries";
import { useLinkRecordsQuery } from "../queries/linkQueries";
import { useContactsPermissionQuery } from "../queries/permissionQueries";
import { useAddressBook } from "./useAddressBook";

/** An account sync sends a burst of change events. */
const CHANGE_DEBOUNCE_MS = 1000;

function useRefetchOnContactsChange() {
  const { contacts } = useServices();
  const queryClient = useQueryClient();
  const canSubscribe = hasAccess(useContactsPermissionQuery().data);

  useEffect(() => {
    if (!canSubscribe) {
      // Changes go unnoticed without permission, so the next grant must read again.
      queryClient.invalidateQueries({ queryKey: contactKeys.addressBook, refetchType: "none" });
      return undefined;
    }
    let timer;
    const refetchContacts = () =>
      queryClient.invalidateQueries({ queryKey: contactKeys.addressBook });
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

function useRefetchOnSettingChange(addressBook) {
  const { englishNamesEnabled } = useSettings();
  const { refetch } = useAddressBookQuery();

  useEffect(() => {
    if (addressBook && addressBook.englishNamesEnabled !== englishNamesEnabled) {
      refetch();
    }
  }, [addressBook, englishNamesEnabled, refetch]);
}

function useMatchCacheSync(addressBook) {
  const { storage } = useServices();
  const { mutate: storeLinks } = useMutation({
    mutationFn: (automaticLinks) => writeCachedLinks(storage, automaticLinks),
  });

  useEffect(() => {
    if (addressBook) {
      storeLinks(addressBook.automaticLinks);
    }
  }, [addressBook, storeLinks]);
}

/** Stores each new id, name or number, so that a link also survives the next change. */
function useRecordBindingSync(addressBook) {
  const { data: records } = useLinkRecordsQuery();
  const { mutate: storeBindings } = useStorageMutation(
    contactKeys.linkRecords,
    (storage, contacts) =>
      storedContactLinks.update(storage, (storedRecords) => bindRecords(storedRecords, contacts)),
    { errorMessage: null },
  );

  useEffect(() => {
    if (addressBook && records && bindRecords(records, addressBook.contacts) !== records) {
      storeBindings(addressBook.contacts);
    }
  }, [addressBook, records, storeBindings]);
}

/** Keeps the address book, the match cache and the stored links in step with the phone. */
export function useContactsSync() {
  const { addressBook } = useAddressBook();
  useRefetchOnContactsChange();
  useRefetchOnSettingChange(addressBook);
  useMatchCacheSync(addressBook);
  useRecordBindingSync(addressBook);
}
