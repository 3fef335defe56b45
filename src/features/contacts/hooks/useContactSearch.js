import { useDeferredValue, useEffect, useMemo } from "react";

import { prepareContactSearch, searchContacts } from "../lib/contactSearch";
import { useAddressBook } from "./useAddressBook";
import { useAllContactLinks } from "./useAllContactLinks";

/** Returns the link of each contact that `query` finds; none until the contacts are read. */
export function useContactSearch(query) {
  const contacts = useAddressBook().addressBook?.contacts;
  const { links } = useAllContactLinks();
  const deferredQuery = useDeferredValue(query);

  useEffect(() => {
    if (contacts) {
      prepareContactSearch(contacts);
    }
  }, [contacts]);

  return useMemo(() => {
    if (!contacts) {
      return [];
    }
    if (deferredQuery === "") {
      return links;
    }
    const foundIds = new Set(searchContacts(contacts, deferredQuery).map(({ id }) => id));
    return links.filter((link) => foundIds.has(link.contactId));
  }, [contacts, links, deferredQuery]);
}
