import { importFile } from "../../src/features/backup/lib/importFile";
import { listPreservedEntries, resetUnreadableData } from "../../src/features/backup/lib/recovery";
import { readBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { CONTEXT, createCsvBytes, createStorage, encodeText, OLD_PHONE_ENTRIES } from "./helpers";

const DAMAGED_ENTRIES = { ...OLD_PHONE_ENTRIES, birthdays: "{damaged" };
const RECOVERY_CONTEXT = { ...CONTEXT, isRecovery: true };

test("resets only the unreadable value, and preserves its text", async () => {
  const storage = createStorage(DAMAGED_ENTRIES);
  await resetUnreadableData(storage);
  expect(storage.getEntries()).toEqual({
    ...OLD_PHONE_ENTRIES,
    birthdays: '{"formatVersion":1,"value":[]}',
    "birthdays.unreadable.1": "{damaged",
  });
});

test("keeps the copy of an earlier recovery", async () => {
  const storage = createStorage({ ...DAMAGED_ENTRIES, "birthdays.unreadable.1": "{earlier" });
  await resetUnreadableData(storage);
  expect(await listPreservedEntries(storage)).toEqual([
    ["birthdays.unreadable.1", "{earlier"],
    ["birthdays.unreadable.2", "{damaged"],
  ]);
});

test.each(["getItem", "setItem"])("replaces nothing when %s fails", async (methodName) => {
  const storage = createStorage(DAMAGED_ENTRIES);
  storage.startFailing([methodName]);
  await expect(resetUnreadableData(storage)).rejects.toThrow(methodName);
  expect(storage.getEntries()).toEqual(DAMAGED_ENTRIES);
});

test("replaces nothing when the backup is refused", async () => {
  const storage = createStorage(DAMAGED_ENTRIES);
  await importFile(storage, encodeText("shopping list"), RECOVERY_CONTEXT);
  expect(storage.getEntries()).toEqual(DAMAGED_ENTRIES);
});

test("leaves unreadable settings alone when a CSV is restored", async () => {
  const storage = createStorage({ birthdays: "{", settings: "{" });
  await importFile(storage, createCsvBytes("Anna,1,1,,"), RECOVERY_CONTEXT);
  expect(await readBirthdays(storage)).toMatchObject([{ name: "Anna" }]);
  expect(storage.getEntries().settings).toBe("{");
});
