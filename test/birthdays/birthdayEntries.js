import { storedBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { encodeBirthday } from "../../src/features/birthdays/lib/birthdayTuple";

const TIMESTAMP = "2025-01-01T09:00:00.000Z";

/** Returns a whole record, whose id ends in `index`. `fields` needs `name`, `day` and `month`. */
export function createBirthday(index, fields) {
  return {
    id: createBirthdayId(index),
    year: null,
    phone: null,
    contactId: null,
    contactFingerprint: null,
    nameDayId: null,
    isFavorite: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

function createBirthdayId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

/** Returns the `storedEntries` of the fake storage for a list of `createBirthday` fields. */
export function createBirthdayEntries(birthdays) {
  const tuples = birthdays.map((fields, index) => encodeBirthday(createBirthday(index, fields)));
  return { [storedBirthdays.key]: JSON.stringify({ formatVersion: 1, value: tuples }) };
}
