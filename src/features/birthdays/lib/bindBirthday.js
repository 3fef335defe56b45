import { createContactFingerprint } from "../../contacts/lib/contactFingerprint";
import { resolveContact } from "../../contacts/lib/resolveContact";

/**
 * Returns `birthday` with the current id and fingerprint of its contact. Returns `birthday` itself
 * when those are unchanged, or when its contact is not among `contacts`.
 */
export function bindBirthday(birthday, contacts) {
  const contact = resolveContact(birthday, contacts);
  if (!contact) {
    return birthday;
  }
  const contactFingerprint = createContactFingerprint(contact);
  const isCurrent =
    birthday.contactId === contact.id && birthday.contactFingerprint === contactFingerprint;
  return isCurrent ? birthday : { ...birthday, contactId: contact.id, contactFingerprint };
}
