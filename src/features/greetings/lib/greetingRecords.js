import { addDays } from "../../../shared/lib/dates";
import { defineStoredValue } from "../../../shared/lib/storedValue";

function isGreetingRecord(record) {
  return typeof record?.personId === "string" && typeof record.date === "string";
}

/** A GreetingRecord is `{ personId, date }`, where `date` is that of the occasion. */
export const storedGreetingRecords = defineStoredValue({
  key: "greetingRecords",
  formatVersion: 1,
  defaultValue: [],
  isValid: (records) => Array.isArray(records) && records.every(isGreetingRecord),
});

/** Takes a GreetingRecord or a celebrant. */
export function getGreetingKey({ personId, date }) {
  return `${date}/${personId}`;
}

/** Sets or clears the mark of `celebrant`, drops records from before yesterday, and returns the rest. */
export function updateGreetingRecords(storage, { celebrant, isGreeted, currentDate }) {
  const earliestDate = addDays(currentDate, -1);
  const { personId, date } = celebrant;
  return storedGreetingRecords.update(storage, (records) => {
    const otherRecords = records.filter(
      (record) =>
        record.date >= earliestDate && getGreetingKey(record) !== getGreetingKey(celebrant),
    );
    return isGreeted ? [...otherRecords, { personId, date }] : otherRecords;
  });
}
