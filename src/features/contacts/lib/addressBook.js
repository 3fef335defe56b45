import { mapInChunks } from "../../../shared/lib/chunks";
import { createAutomaticLink } from "./contactLinks";
import { matchContact } from "./matchContact";
import { mergeDuplicates } from "./mergeDuplicates";
import { sortByName } from "./nameOrder";

async function areContactsEqual(firstContacts, secondContacts) {
  if (firstContacts.length !== secondContacts.length) {
    return false;
  }
  const isEqual = (contact, index) =>
    JSON.stringify(contact) === JSON.stringify(secondContacts[index]);
  return (await mapInChunks(firstContacts, isEqual)).every(Boolean);
}

/**
 * Resolves to everything that follows from `deviceContacts` alone:
 * - `contacts`: each person once, sorted by name;
 * - `automaticLinks`: one for each contact, in the same order, matched or not;
 * - `candidateIdsByContactId`: the possible feasts of each name that has several meanings.
 *
 * It resolves to `previousAddressBook` itself when nothing changed, so nothing renders again.
 */
export async function buildAddressBook(
  deviceContacts,
  { englishNamesEnabled },
  previousAddressBook,
) {
  const isUnchanged =
    previousAddressBook?.englishNamesEnabled === englishNamesEnabled &&
    (await areContactsEqual(previousAddressBook.deviceContacts, deviceContacts));
  if (isUnchanged) {
    return previousAddressBook;
  }

  const contacts = await sortByName(await mergeDuplicates(deviceContacts));
  const candidateIdsByContactId = new Map();
  const automaticLinks = await mapInChunks(contacts, (contact) => {
    const match = matchContact(contact, { englishNamesEnabled });
    if (match.nameDayId === null && match.candidateIds.length > 0) {
      candidateIdsByContactId.set(contact.id, match.candidateIds);
    }
    return createAutomaticLink(contact.id, contact.displayName, match);
  });
  return {
    contacts,
    automaticLinks,
    candidateIdsByContactId,
    deviceContacts,
    englishNamesEnabled,
  };
}
