import { useTextSearch } from "../../../shared/hooks/useTextSearch";
import { useAddressBook } from "./useAddressBook";
import { useAllContactLinks } from "./useAllContactLinks";

const NO_LINKS = [];

function getDisplayName(link) {
  return link.displayName;
}

/** Returns the link of each contact that `query` finds; none until the contacts are read. */
export function useContactSearch(query) {
  const { addressBook } = useAddressBook();
  const { links } = useAllContactLinks();
  return useTextSearch(addressBook ? links : NO_LINKS, getDisplayName, query);
}
