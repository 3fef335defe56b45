import { defineStoredValue } from "../../src/shared/lib/storedValue";
import { addFailureControl } from "../fakes/failureControl";
import { createFakeStorage } from "../fakes/fakeStorage";

const storedList = defineStoredValue({
  key: "list",
  formatVersion: 1,
  defaultValue: [],
  isValid: Array.isArray,
});

function createStorage(storedEntries) {
  return addFailureControl(createFakeStorage({ storedEntries }));
}

function appendItem(storage, item) {
  return storedList.update(storage, (items) => [...items, item]);
}

test("returns the default for a missing key", async () => {
  expect(await storedList.read(createStorage())).toEqual([]);
});

test("keeps both of two concurrent updates", async () => {
  const storage = createStorage();
  await Promise.all([appendItem(storage, "first"), appendItem(storage, "second")]);
  expect(await storedList.read(storage)).toEqual(["first", "second"]);
});

test("accepts an update after a failed one", async () => {
  const storage = createStorage();
  storage.startFailing();
  await expect(appendItem(storage, "first")).rejects.toThrow();
  storage.stopFailing();
  expect(await appendItem(storage, "second")).toEqual(["second"]);
});

test.each([
  ["{not json", "damaged"],
  ["null", "damaged"],
  ['{"formatVersion":1,"value":7}', "damaged"],
  ['{"formatVersion":2,"value":[]}', "newerVersion"],
])("refuses to update the unreadable text %s", async (text, code) => {
  const storage = createStorage({ list: text });
  await expect(appendItem(storage, "item")).rejects.toMatchObject({ code });
  expect(storage.getEntries()).toEqual({ list: text });
});

test("refuses a value that Android could not read back", async () => {
  const storage = createStorage();
  await expect(appendItem(storage, "Ω".repeat(1024 * 1024))).rejects.toThrow(RangeError);
  expect(storage.getEntries()).toEqual({});
});
