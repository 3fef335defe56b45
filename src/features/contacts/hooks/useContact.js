import { findContact } from "../lib/resolveContact";
import { useAddressBook } from "./useAddressBook";

/** Returns the contact with a current `contactId`, or undefined while it cannot be read. */
export function useContact(contactId) {
  const { addressBook } = useAddressBook();
  return addressBook && findContact(contactId, addressBook.contacts);
}
