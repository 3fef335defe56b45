import { runTransaction } from "../../../shared/lib/storageQueue";
import { StoredValueError } from "../../../shared/lib/storedValue";
import { storedSettings } from "../../../shared/settings/settingsStorage";
import { storedBirthdays } from "../../birthdays/lib/birthdayStorage";
import { storedContactLinks } from "../../contacts/lib/linkStorage";
import { storedGreetingRecords } from "../../greetings/lib/greetingRecords";

const USER_VALUES = [storedBirthdays, storedContactLinks, storedSettings, storedGreetingRecords];

function getPreservedKey(key, index) {
  return `${key}.unreadable.${index + 1}`;
}

async function listPreservedTexts(storage, key, startIndex = 0) {
  const text = await storage.getItem(getPreservedKey(key, startIndex));
  return text === null ? [] : [text, ...(await listPreservedTexts(storage, key, startIndex + 1))];
}

async function preserveText(storage, key) {
  const text = await storage.getItem(key);
  const preservedTexts = await listPreservedTexts(storage, key);
  if (!preservedTexts.includes(text)) {
    await storage.setItem(getPreservedKey(key, preservedTexts.length), text);
  }
}

/** Rejects when the storage itself fails, since the value can then be intact. */
async function listUnreadableValues(storage, storedValues) {
  const unreadableValues = [];
  for (const storedValue of storedValues) {
    try {
      await storedValue.read(storage);
    } catch (error) {
      if (!(error instanceof StoredValueError)) {
        throw error;
      }
      unreadableValues.push(storedValue);
    }
  }
  return unreadableValues;
}

/**
 * Like `runTransaction`, but `update` finds each unreadable one of `storedValues` at its default.
 * The unreadable text is stored under another key before the transaction replaces it.
 */
export function runRecoveryTransaction(storage, storedValues, update) {
  return runTransaction(storage, storedValues, async (transaction) => {
    const unreadableValues = await listUnreadableValues(transaction, storedValues);
    for (const { overwrite, defaultValue } of unreadableValues) {
      await overwrite(transaction, defaultValue);
    }
    const result = await update?.(transaction);
    for (const { key } of unreadableValues) {
      await preserveText(storage, key);
    }
    return result;
  });
}

export function resetUnreadableData(storage) {
  return runRecoveryTransaction(storage, USER_VALUES);
}

/** Returns the `[key, text]` pairs that earlier recoveries preserved. */
export async function listPreservedEntries(storage) {
  const entries = [];
  for (const { key } of USER_VALUES) {
    const texts = await listPreservedTexts(storage, key);
    entries.push(...texts.map((text, index) => [getPreservedKey(key, index), text]));
  }
  return entries;
}

/** Returns the `[key, text]` pairs that are unreadable now, then the preserved ones. */
export async function listUnreadableEntries(storage) {
  const entries = [];
  for (const { key } of await listUnreadableValues(storage, USER_VALUES)) {
    entries.push([key, await storage.getItem(key)]);
  }
  return [...entries, ...(await listPreservedEntries(storage))];
}
