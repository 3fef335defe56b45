import { hasAccess } from "../../../shared/lib/permissions";
import { useAutomaticMatchesQuery, useDeviceContactsQuery } from "../queries/contactQueries";
import { useContactsPermissionQuery } from "../queries/permissionQueries";

const NO_LINKS = [];

/** Returns the links between contacts and name days. Without permission there are none. */
export function useContactLinks() {
  const permissionQuery = useContactsPermissionQuery();
  const contactsQuery = useDeviceContactsQuery();
  const { data: matches } = useAutomaticMatchesQuery();

  const isPermitted = hasAccess(permissionQuery.data);
  const isError = permissionQuery.isError || (isPermitted && contactsQuery.isError);
  return {
    contactLinks: (isPermitted && matches) || NO_LINKS,
    isLoading: permissionQuery.isPending || (isPermitted && !matches && !isError),
    isError,
  };
}
