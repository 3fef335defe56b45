import { useQuery } from "@tanstack/react-query";

import { hasAccess } from "../../../shared/lib/permissions";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { buildAddressBook } from "../lib/addressBook";
import { readCachedLinks } from "../lib/matchCache";
import { contactKeys } from "./contactKeys";
import { useContactsPermissionQuery } from "./permissionQueries";

export function useAddressBookQuery() {
  const { contacts } = useServices();
  const settings = useSettings();
  const { data: permissionStatus } = useContactsPermissionQuery();
  return useQuery({
    queryKey: contactKeys.addressBook,
    queryFn: async ({ client, queryKey }) =>
      buildAddressBook(await contacts.listContacts(), settings, client.getQueryData(queryKey)),
    enabled: hasAccess(permissionStatus),
    // `buildAddressBook` compares in chunks; structural sharing would do it in one long task.
    structuralSharing: false,
  });
}

/** Reads the match cache once. The address book supersedes it. */
export function useCachedLinksQuery() {
  const { storage } = useServices();
  return useQuery({
    queryKey: contactKeys.cachedLinks,
    queryFn: () => readCachedLinks(storage),
    staleTime: "static",
  });
}
