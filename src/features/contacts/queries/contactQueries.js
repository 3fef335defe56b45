import { useQuery } from "@tanstack/react-query";

import { hasAccess } from "../../../shared/lib/permissions";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { readAutomaticMatches } from "../lib/automaticMatches";
import { contactKeys } from "./contactKeys";
import { useContactsPermissionQuery } from "./permissionQueries";

export function useDeviceContactsQuery() {
  const { contacts } = useServices();
  const { data: permissionStatus } = useContactsPermissionQuery();
  return useQuery({
    queryKey: contactKeys.deviceContacts,
    queryFn: () => contacts.listContacts(),
    enabled: hasAccess(permissionStatus),
  });
}

/** Reads the stored matches once; `useContactsSync` replaces them after each contacts read. */
export function useAutomaticMatchesQuery() {
  const { storage } = useServices();
  return useQuery({
    queryKey: contactKeys.automaticMatches,
    queryFn: () => readAutomaticMatches(storage),
    staleTime: "static",
  });
}
