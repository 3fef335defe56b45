import { isActiveLink } from "../lib/contactLinks";
import { memoizeLast } from "../../../shared/lib/memoizeLast";
import { useAllContactLinks } from "./useAllContactLinks";

const listActiveLinks = memoizeLast((links) => links.filter(isActiveLink));

/**
 * Returns the links of the contacts who have a feast and are not ignored, sorted by name.
 * Without permission there are none. Until the contacts are read they come from storage.
 */
export function useContactLinks() {
  const { links, isLoading, isError } = useAllContactLinks();
  return { contactLinks: listActiveLinks(links), isLoading, isError };
}
