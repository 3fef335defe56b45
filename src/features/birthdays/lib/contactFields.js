import { createContactFingerprint } from "../../contacts/lib/contactFingerprint";
import { exceedsLength, truncateText } from "./textLength";
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from "./validateBirthday";

/** Returns the fields of a birthday that come from its linked `contact`. */
export function createContactFields(contact) {
  const phoneNumber = contact.phoneNumbers.find(
    ({ number }) => !exceedsLength(number, MAX_PHONE_LENGTH),
  );
  return {
    name: truncateText(contact.displayName, MAX_NAME_LENGTH),
    phone: phoneNumber?.number ?? null,
    contactId: contact.id,
    contactFingerprint: createContactFingerprint(contact),
  };
}

export function hasContactLink({ contactId, contactFingerprint }) {
  return contactId !== null || contactFingerprint !== null;
}
