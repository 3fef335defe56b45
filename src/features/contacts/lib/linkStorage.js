import { isPlainObject } from "../../../shared/lib/isPlainObject";
import { defineStoredValue } from "../../../shared/lib/storedValue";
import { applyLinkChanges } from "./linkRecords";

/** Keeps the stored value below the 2 MB that Android can read back. */
export const MAX_LINK_COUNT = 3000;

function isString(value) {
  return typeof value === "string";
}

/** `contactId` is null in a record from another phone, which is resolved by its fingerprint. */
export function isValidContactLink(record) {
  return (
    isPlainObject(record) &&
    [record.contactId, record.nameDayId].every((id) => id === null || isString(id)) &&
    [record.contactFingerprint, record.displayName, record.updatedAt].every(isString) &&
    [record.ignored, record.isFavorite].every((flag) => typeof flag === "boolean") &&
    ["auto", "manual"].includes(record.source) &&
    Array.isArray(record.extraNameDayIds) &&
    record.extraNameDayIds.every(isString)
  );
}

export const storedContactLinks = defineStoredValue({
  key: "contactLinks",
  formatVersion: 1,
  defaultValue: [],
  isValid: (records) => Array.isArray(records) && records.every(isValidContactLink),
});

/** Takes the `update` of `applyLinkChanges`. Rejects with a RangeError above `MAX_LINK_COUNT`. */
export function updateContactLinks(storage, update) {
  return storedContactLinks.update(storage, (records) => {
    const nextRecords = applyLinkChanges(records, update);
    if (nextRecords.length > Math.max(MAX_LINK_COUNT, records.length)) {
      throw new RangeError(
        `link count must be at most ${MAX_LINK_COUNT}, received ${nextRecords.length}`,
      );
    }
    if (!nextRecords.every(isValidContactLink)) {
      throw new TypeError(
        `changes must give valid links, received ${JSON.stringify(update.changes)}`,
      );
    }
    return nextRecords;
  });
}
