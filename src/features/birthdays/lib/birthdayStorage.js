/** Each write is atomic, and resolves to an object whose `birthdays` is the whole new list. */
import { defineStoredValue } from "../../../shared/lib/storedValue";
import { decodeBirthday, encodeBirthday, isBirthdayTuple } from "./birthdayTuple";
import { getDuplicateKey } from "./duplicateKey";

export const MAX_BIRTHDAY_COUNT = 3000;

export class BirthdayLimitError extends RangeError {
  constructor() {
    super(`birthday count must be at most ${MAX_BIRTHDAY_COUNT}`);
    this.name = "BirthdayLimitError";
  }
}

/** Its value is a list of the tuples of `encodeBirthday`. */
export const storedBirthdays = defineStoredValue({
  key: "birthdays",
  formatVersion: 1,
  defaultValue: [],
  isValid: (tuples) => Array.isArray(tuples) && tuples.every(isBirthdayTuple),
});

export async function readBirthdays(storage) {
  return (await storedBirthdays.read(storage)).map(decodeBirthday);
}

function encodeReadableBirthday(birthday) {
  const tuple = encodeBirthday(birthday);
  // One malformed tuple would make the whole list unreadable.
  if (!isBirthdayTuple(tuple)) {
    throw new TypeError(`birthday with id "${birthday.id}" has an invalid structure`);
  }
  return tuple;
}

export async function updateBirthdays(storage, getNextBirthdays) {
  const nextTuples = await storedBirthdays.update(storage, (tuples) =>
    getNextBirthdays(tuples.map(decodeBirthday)).map(encodeReadableBirthday),
  );
  return { birthdays: nextTuples.map(decodeBirthday) };
}

/**
 * Adds each of the valid `candidates` whose duplicate key and `id` are new, and also resolves to
 * the `added` records and the `skipped` candidates. A candidate keeps its own id and timestamps
 * if it has them. Past `MAX_BIRTHDAY_COUNT` it adds none and rejects with `BirthdayLimitError`.
 */
export async function addBirthdays(storage, candidates, { now, createId }) {
  const timestamp = now.toISOString();
  const added = [];
  const skipped = [];
  const { birthdays } = await updateBirthdays(storage, (currentBirthdays) => {
    const keys = new Set(currentBirthdays.map(getDuplicateKey));
    const ids = new Set(currentBirthdays.map(({ id }) => id));
    for (const candidate of candidates) {
      const key = getDuplicateKey(candidate);
      if (keys.has(key) || ids.has(candidate.id)) {
        skipped.push(candidate);
        continue;
      }
      if (currentBirthdays.length + added.length >= MAX_BIRTHDAY_COUNT) {
        throw new BirthdayLimitError();
      }
      const id = candidate.id ?? createId();
      added.push({ createdAt: timestamp, updatedAt: timestamp, ...candidate, id });
      keys.add(key);
      ids.add(id);
    }
    return currentBirthdays.concat(added);
  });
  return { birthdays, added, skipped };
}

/** Stores the valid `changes` to one birthday. Its other fields keep their stored values. */
export function updateBirthday(storage, { id, changes }, { now }) {
  return updateBirthdays(storage, (birthdays) =>
    birthdays.map((birthday) =>
      birthday.id === id ? { ...birthday, ...changes, updatedAt: now.toISOString() } : birthday,
    ),
  );
}

export function deleteBirthday(storage, id) {
  return updateBirthdays(storage, (birthdays) =>
    birthdays.filter((birthday) => birthday.id !== id),
  );
}
