import { groupBy } from "../../../shared/lib/groupBy";
import { mapInChunks } from "../../../shared/lib/chunks";
import { getNameHash, getNumberKey } from "./contactFingerprint";

function mergeContacts([contact, ...duplicates]) {
  if (duplicates.length === 0 && contact.phoneNumbers.length < 2) {
    return contact;
  }
  const copies = [contact, ...duplicates];
  const phoneNumbers = copies.flatMap((copy) => copy.phoneNumbers);
  return {
    ...contact,
    phoneNumbers: [...groupBy(phoneNumbers, getNumberKey).values()].map(([first]) => first),
    photoUri: copies.find((copy) => copy.photoUri)?.photoUri ?? null,
    duplicateIds: duplicates.map(({ id }) => id),
  };
}

/** Only these can be duplicates, which spares the rest a comparison of names. */
async function listContactsWithSharedNumber(contacts) {
  const contactByNumberKey = new Map();
  const sharingContacts = new Set();
  await mapInChunks(contacts, (contact) => {
    for (const numberKey of contact.phoneNumbers.map(getNumberKey)) {
      if (contactByNumberKey.has(numberKey)) {
        sharingContacts.add(contactByNumberKey.get(numberKey)).add(contact);
      }
      contactByNumberKey.set(numberKey, contact);
    }
  });
  return contacts.filter((contact) => sharingContacts.has(contact));
}

/**
 * Resolves to one contact for each person. Contacts with the same name and a number in common
 * become one, with each of their numbers once and the other ids in `duplicateIds`.
 */
export async function mergeDuplicates(contacts) {
  const contactByKey = new Map();
  const originalByDuplicate = new Map();

  function findOriginal(contact) {
    const original = originalByDuplicate.get(contact);
    return original ? findOriginal(original) : contact;
  }

  function registerContact(contact) {
    const nameHash = getNameHash(contact);
    for (const phoneNumber of contact.phoneNumbers) {
      const key = `${nameHash}\n${getNumberKey(phoneNumber)}`;
      const original = findOriginal(contactByKey.get(key) ?? contact);
      if (original !== findOriginal(contact)) {
        originalByDuplicate.set(findOriginal(contact), original);
      }
      contactByKey.set(key, contact);
    }
  }

  await mapInChunks(await listContactsWithSharedNumber(contacts), registerContact);
  return mapInChunks([...groupBy(contacts, findOriginal).values()], mergeContacts);
}
