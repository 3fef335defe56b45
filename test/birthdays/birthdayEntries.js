import { storedBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { encodeBirthday } from "../../src/features/birthdays/lib/birthdayTuple";

const TIMESTAMP = "2025-01-01T09:00:00.000Z";

/** Returns a valid version 4 UUID that ends in `index`. */
export function createBirthdayId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

/** Returns the `storedEntries` of the fake storage. A birthday needs only `name`, `day` and `month`. */
export function createBirthdayEntries(birthdays) {
  const tuples = birthdays.map((birthday, index) =>
    encodeBirthday({
      id: createBirthdayId(index),
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...birthday,
    }),
  );
  return { [storedBirthdays.key]: JSON.stringify({ formatVersion: 1, value: tuples }) };
}
