import { groupBy } from "../../../shared/lib/groupBy";
import {
  createContactFingerprint,
  getNameHash,
  listNumberHashes,
  parseContactFingerprint,
} from "./contactFingerprint";
import { memoizeLast } from "../../../shared/lib/memoizeLast";

const indexById = memoizeLast((contacts) => {
  const contactById = new Map();
  for (const contact of contacts) {
    contactById.set(contact.id, contact);
    contact.duplicateIds?.forEach((id) => contactById.set(id, contact));
  }
  return contactById;
});

const groupByNameHash = memoizeLast((contacts) => groupBy(contacts, getNameHash));

/** Takes a current `contactId`. A stored one goes through `resolveContact`. */
export function findContact(contactId, contacts) {
  return indexById(contacts).get(contactId);
}

/**
 * Returns the one of `contacts` that a stored record stands for, or undefined. After a sync or a
 * restore the stored id can belong to someone else, so the strongest evidence decides:
 *
 * 1. the same name and numbers;
 * 2. the same name and one number in common;
 * 3. the same id, with the same name or one number in common.
 *
 * Among several contacts with equal evidence, only the one with the same id is accepted.
 */
export function resolveContact({ contactId, contactFingerprint }, contacts) {
  if (!contactFingerprint) {
    return undefined;
  }
  const sameIdContact = findContact(contactId, contacts);
  const isIdentical = (contact) => createContactFingerprint(contact) === contactFingerprint;
  if (sameIdContact && isIdentical(sameIdContact)) {
    return sameIdContact;
  }

  const { nameHash, numberHashes } = parseContactFingerprint(contactFingerprint);
  const sharesNumber = (contact) =>
    listNumberHashes(contact).some((hash) => numberHashes.includes(hash));
  const sameNameContacts = groupByNameHash(contacts).get(nameHash) ?? [];

  for (const hasEvidence of [isIdentical, sharesNumber]) {
    const candidates = sameNameContacts.filter(hasEvidence);
    if (candidates.length === 1) {
      return candidates[0];
    }
    if (candidates.length > 1) {
      return candidates.find((contact) => contact === sameIdContact);
    }
  }
  const isEdited =
    sameIdContact && (sameNameContacts.includes(sameIdContact) || sharesNumber(sameIdContact));
  return isEdited ? sameIdContact : undefined;
}
