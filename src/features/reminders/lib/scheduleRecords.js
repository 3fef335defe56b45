/**
 * A schedule record is `{ id, time, timestamp }`: the set time and the instant for which a
 * notification was scheduled. The system forgets a notification on delivery, so only these records
 * tell a delivered one from a new one. They are a cache: a storage error stops no reminder.
 */
import { isPlainObject } from "../../../shared/lib/isPlainObject";
import { defineStoredValue } from "../../../shared/lib/storedValue";

/** Longer than the 26 hours between the furthest time zones. */
const RETENTION_MS = 48 * 60 * 60 * 1000;

const storedRecords = defineStoredValue({
  key: "reminderSchedule",
  formatVersion: 1,
  defaultValue: [],
  isValid: (records) => Array.isArray(records) && records.every(isPlainObject),
});

export function createScheduleRecord({ id, time, fireAt }) {
  return { id, time, timestamp: fireAt.getTime() };
}

/** Resolves to a Map from notification id to record. */
export async function readScheduleRecords({ storage, crashReporter }) {
  try {
    const records = await storedRecords.read(storage);
    return new Map(records.map((record) => [record.id, record]));
  } catch (error) {
    crashReporter.report(error);
    return new Map();
  }
}

export async function writeScheduleRecords({ storage, clock, crashReporter }, recordsById) {
  const minTimestamp = clock.getNow().getTime() - RETENTION_MS;
  const records = [...recordsById.values()].filter(({ timestamp }) => timestamp >= minTimestamp);
  try {
    await storedRecords.overwrite(storage, records);
  } catch (error) {
    crashReporter.report(error);
  }
}
