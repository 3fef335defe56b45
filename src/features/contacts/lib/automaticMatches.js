import { defineStoredValue } from "../../../shared/lib/storedValue";
import { matchContact } from "./matchContact";

/** A cache, which lets Today render before the contacts are read. */
const storedMatches = defineStoredValue({
  key: "automaticMatches",
  formatVersion: 1,
  defaultValue: null,
  isValid: Array.isArray,
});

/** Resolves to null until the contacts have been matched once. */
export function readAutomaticMatches(storage) {
  return storedMatches.read(storage);
}

export function writeAutomaticMatches(storage, matches) {
  return storedMatches.overwrite(storage, matches);
}

export function matchContacts(contacts, options) {
  return contacts.flatMap((contact) => {
    const { nameDayId, matchedName } = matchContact(contact, options);
    return nameDayId
      ? { contactId: contact.id, displayName: contact.displayName, matchedName, nameDayId }
      : [];
  });
}
