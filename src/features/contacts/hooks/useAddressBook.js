import { hasAccess } from "../../../shared/lib/permissions";
import { useAddressBookQuery } from "../queries/contactQueries";
import { useContactsPermissionQuery } from "../queries/permissionQueries";

/** `addressBook` is undefined without permission, and until the first successful read. */
export function useAddressBook() {
  const permissionQuery = useContactsPermissionQuery();
  const { data: addressBook, isError } = useAddressBookQuery();
  const isPermitted = hasAccess(permissionQuery.data);
  return {
    addressBook: isPermitted ? addressBook : undefined,
    isError: permissionQuery.isError || (isPermitted && isError),
  };
}
