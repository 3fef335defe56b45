import { hasAccess } from "../../../shared/lib/permissions";
import { mergeContactLinks } from "../lib/contactLinks";
import { bindRecords } from "../lib/linkRecords";
import { memoizeLast } from "../../../shared/lib/memoizeLast";
import { useCachedLinksQuery } from "../queries/contactQueries";
import { useLinkRecordsQuery } from "../queries/linkQueries";
import { useContactsPermissionQuery } from "../queries/permissionQueries";
import { useAddressBook } from "./useAddressBook";

const EMPTY_LIST = [];

const listLinks = memoizeLast((addressBook, cachedLinks, records) =>
  addressBook
    ? mergeContactLinks(addressBook.automaticLinks, bindRecords(records, addressBook.contacts))
    : mergeContactLinks(cachedLinks ?? EMPTY_LIST, records),
);

/** Like `useContactLinks`, but its `links` include the unmatched and ignored contacts. */
export function useAllContactLinks() {
  const { data: permissionStatus, isPending: isPermissionPending } = useContactsPermissionQuery();
  const { addressBook, isError: isReadError } = useAddressBook();
  const { data: cachedLinks } = useCachedLinksQuery();
  const { data: records = EMPTY_LIST, isPending, isError } = useLinkRecordsQuery();

  if (!hasAccess(permissionStatus)) {
    return { links: EMPTY_LIST, isLoading: isPermissionPending, isError: isReadError };
  }
  if (isPending || cachedLinks === undefined) {
    return { links: EMPTY_LIST, isLoading: true, isError: isReadError };
  }
  return {
    links: listLinks(addressBook, cachedLinks, records),
    isLoading: !addressBook && !cachedLinks && !isReadError,
    isError: isReadError || isError,
  };
}
