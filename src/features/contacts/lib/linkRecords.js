/** A record is a stored ContactLink: the user's choices for one contact. */
import { groupBy } from "../../../shared/lib/groupBy";
import { createContactFingerprint } from "./contactFingerprint";
import { resolveContact } from "./resolveContact";
import { truncateName } from "./truncateName";

const DEFAULT_CHOICES = { nameDayId: null, extraNameDayIds: [], ignored: false, isFavorite: false };

/** Returns whether the last read of this phone's contacts found the person of `record`. */
export function isBound(record) {
  return record.contactId !== null && !record.isUnbound;
}

function createBinding(contact) {
  return {
    contactId: contact.id,
    contactFingerprint: createContactFingerprint(contact),
    displayName: truncateName(contact.displayName),
    isUnbound: false,
  };
}

/** Of the records that resolve to one contact, the closest wins, then the latest. */
function findBestRecord(records, { contactId, contactFingerprint }) {
  const getScore = (record) =>
    2 * Number(record.contactFingerprint === contactFingerprint) +
    Number(record.contactId === contactId);
  return records.reduce((bestRecord, record) => {
    const scoreDifference = getScore(record) - getScore(bestRecord);
    const isBetter =
      scoreDifference === 0 ? record.updatedAt > bestRecord.updatedAt : scoreDifference > 0;
    return isBetter ? record : bestRecord;
  });
}

/**
 * Gives each record the current id, fingerprint and name of its person, or marks it `isUnbound`.
 * It deletes none, and returns `records` itself when they are up to date.
 */
export function bindRecords(records, contacts) {
  const bindingByRecord = new Map();
  for (const [contact, candidates] of groupBy(records, (record) =>
    resolveContact(record, contacts),
  )) {
    if (contact) {
      const binding = createBinding(contact);
      bindingByRecord.set(findBestRecord(candidates, binding), binding);
    }
  }
  const boundRecords = records.map((record) => {
    const binding = bindingByRecord.get(record) ?? { isUnbound: true };
    const isCurrent = Object.keys(binding).every((field) => record[field] === binding[field]);
    return isCurrent ? record : { ...record, ...binding };
  });
  return boundRecords.every((record, index) => record === records[index]) ? records : boundRecords;
}

function hasChosenFeast({ nameDayId, extraNameDayIds }) {
  return nameDayId !== null || extraNameDayIds.length > 0;
}

/**
 * Returns `records` with `changes` applied to each of `contacts`. A record without any choice is
 * removed. `allContacts` is undefined while the phone's contacts cannot be read.
 */
export function applyLinkChanges(records, { contacts, changes, updatedAt, allContacts }) {
  const currentRecords = allContacts ? bindRecords(records, allContacts) : records;
  const recordsByContactId = groupBy(currentRecords.filter(isBound), (record) => record.contactId);
  const changedRecords = contacts
    .map(
      (contact) =>
        recordsByContactId.get(contact.id)?.[0] ?? {
          ...createBinding(contact),
          ...DEFAULT_CHOICES,
        },
    )
    .map((record) => ({ ...record, ...changes, updatedAt }))
    .map((record) => ({ ...record, source: hasChosenFeast(record) ? "manual" : "auto" }))
    .filter((record) => hasChosenFeast(record) || record.ignored || record.isFavorite);

  // A second record of the same person is replaced too, or it would return after a reset.
  const changedIds = new Set(contacts.map(({ id }) => id));
  const getCurrentId = (record) =>
    isBound(record) ? record.contactId : allContacts && resolveContact(record, allContacts)?.id;
  return [
    ...currentRecords.filter((record) => !changedIds.has(getCurrentId(record))),
    ...changedRecords,
  ];
}
