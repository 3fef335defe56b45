import {
  storedGreetingRecords,
  updateGreetingRecords,
} from "../../src/features/greetings/lib/greetingRecords";
import { addFailureControl } from "../fakes/failureControl";
import { createFakeStorage } from "../fakes/fakeStorage";
import version1Records from "../fixtures/greetingRecordsVersion1.json";

const [contactRecord, birthdayRecord] = version1Records.value;

function createStorage(greetingRecords = JSON.stringify(version1Records)) {
  return addFailureControl(createFakeStorage({ storedEntries: { greetingRecords } }));
}

function setGreeted(celebrant, isGreeted, storage = createStorage()) {
  return updateGreetingRecords(storage, { celebrant, isGreeted, currentDate: celebrant.date });
}

test("reads version 1", async () => {
  expect(await storedGreetingRecords.read(createStorage())).toEqual(version1Records.value);
});

test("stores only the person and the date, and drops records from before yesterday", async () => {
  const record = { personId: "contact:2", date: "2027-01-09" };
  expect(await setGreeted({ ...record, displayName: "Ioanna" }, true)).toEqual([
    birthdayRecord,
    record,
  ]);
});

test("keeps one record of a person who is greeted twice", async () => {
  expect(await setGreeted(birthdayRecord, true)).toEqual(version1Records.value);
});

test("clears one mark", async () => {
  expect(await setGreeted(birthdayRecord, false)).toEqual([contactRecord]);
});

test("does not overwrite damaged records", async () => {
  const storage = createStorage("{");
  await expect(setGreeted(contactRecord, true, storage)).rejects.toThrow("not JSON");
  expect(storage.getEntries().greetingRecords).toBe("{");
});
