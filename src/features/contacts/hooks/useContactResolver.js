import { useCallback } from "react";

import { resolveContact } from "../lib/resolveContact";
import { useAddressBook } from "./useAddressBook";

/**
 * Returns a function from a stored `{ contactId, contactFingerprint }` to its contact or undefined.
 * The function changes only when the contacts do.
 */
export function useContactResolver() {
  const { addressBook } = useAddressBook();
  return useCallback(
    (record) => addressBook && resolveContact(record, addressBook.contacts),
    [addressBook],
  );
}
