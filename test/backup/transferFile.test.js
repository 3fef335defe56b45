import { randomUUID } from "node:crypto";

import { importFile } from "../../src/features/backup/lib/importFile";
import { createTransferFile } from "../../src/features/backup/lib/outputFiles";
import { readBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { storedContactLinks } from "../../src/features/contacts/lib/linkStorage";
import { resolveContact } from "../../src/features/contacts/lib/resolveContact";
import { readSettings, updateSettings } from "../../src/shared/settings/settingsStorage";
import { createPerson } from "../contactLinks/createPerson";
import transferFile from "../fixtures/transferFileVersion1.json";
import { CONTEXT, createStorage, encodeText, OLD_PHONE_ENTRIES } from "./helpers";

const [BIRTHDAY] = transferFile.birthdays;
const [LINK] = transferFile.contactLinks;

function importTransfer(storage, changes) {
  return importFile(storage, encodeText(JSON.stringify({ ...transferFile, ...changes })), CONTEXT);
}

function createLinks(linkCount) {
  return Array.from({ length: linkCount }, (_, index) => ({
    ...LINK,
    displayName: "Ω".repeat(60),
    contactFingerprint: String(index).padEnd(39, "z"),
  }));
}

test("writes the version 1 file", async () => {
  const { text } = await createTransferFile(createStorage(OLD_PHONE_ENTRIES), CONTEXT);
  expect(JSON.parse(text)).toEqual(transferFile);
});

test("restores the version 1 file", async () => {
  const storage = createStorage();
  await importTransfer(storage);
  expect(await readBirthdays(storage)).toEqual(transferFile.birthdays);
  expect(await storedContactLinks.read(storage)).toEqual(transferFile.contactLinks);
  expect(await readSettings(storage)).toMatchObject(transferFile.settings);
});

test("changes nothing on a second import", async () => {
  const storage = createStorage();
  await importTransfer(storage);
  const entries = storage.getEntries();
  await importTransfer(storage);
  expect(storage.getEntries()).toEqual(entries);
});

test("keeps a setting that was chosen on this phone", async () => {
  const storage = createStorage();
  await updateSettings(storage, { theme: "light" });
  await importTransfer(storage);
  expect(await readSettings(storage)).toMatchObject({ theme: "light", reminderTime: "19:30" });
});

test("appends valid templates to those of this phone", async () => {
  const storage = createStorage();
  await updateSettings(storage, { greetingTemplates: ["Hello"] });
  await importTransfer(storage, { settings: { greetingTemplates: ["Hi", "Hello", "Hi {age}"] } });
  expect((await readSettings(storage)).greetingTemplates).toEqual(["Hello", "Hi"]);
});

test("ignores invalid settings and those of the old phone alone", async () => {
  const storage = createStorage();
  await importTransfer(storage, { settings: { daysAhead: 9, contactsCardDismissed: true } });
  expect(await readSettings(storage)).toMatchObject({ daysAhead: 0, contactsCardDismissed: false });
});

test("does not bind a link to a namesake who has the old phone's id", async () => {
  const storage = createStorage();
  await importTransfer(storage, { contactLinks: [{ ...LINK, contactId: "7", isUnbound: false }] });
  const [link] = await storedContactLinks.read(storage);
  expect(resolveContact(link, [createPerson("7", LINK.displayName, "2109999999")])).toBeUndefined();
});

test("skips a birthday that the validator refuses", async () => {
  const { report } = await importTransfer(createStorage(), {
    birthdays: [{ ...BIRTHDAY, year: 2030 }],
  });
  expect(report).toMatchObject({
    addedCount: 0,
    skippedRows: [{ field: "year", reason: "future" }],
  });
});

test.each([
  ["a newer version", { formatVersion: 2 }, "newerVersion"],
  ["no version", { formatVersion: null }, "damaged"],
  ["an impossible date", { birthdays: [{ ...BIRTHDAY, day: 45 }] }, "damaged"],
  ["a malformed link", { contactLinks: [null] }, "damaged"],
  ["too many links", { contactLinks: createLinks(3001) }, "tooManyLinks"],
])("stores no part of a file with %s", async (_description, changes, code) => {
  const storage = createStorage();
  expect(await importTransfer(storage, changes)).toEqual({ refusal: { code } });
  expect(storage.getEntries()).toEqual({});
});

test("reports a file that ends inside a Greek letter as damaged", async () => {
  const bytes = encodeText('{"format":"rodi-transfer","birthdays":[{"name":"Ε').slice(0, -1);
  expect(await importFile(createStorage(), bytes, CONTEXT)).toEqual({
    refusal: { code: "damaged" },
  });
});

test("stores no part of a file when the storage has room for only some", async () => {
  const storage = createStorage({ filler: "x".repeat(6 * 1024 * 1024 - 600) });
  await expect(importTransfer(storage)).rejects.toThrow("storage exceeds");
  expect(Object.keys(storage.getEntries())).toEqual(["filler"]);
});

test("transfers the most birthdays and links at their greatest length", async () => {
  const birthdays = Array.from({ length: 3000 }, (_, index) => ({
    ...BIRTHDAY,
    id: randomUUID(),
    name: String.fromCodePoint(0x20000 + index).repeat(60),
    phone: "📞".repeat(30),
  }));
  const { report } = await importTransfer(createStorage(), {
    birthdays,
    contactLinks: createLinks(3000),
  });
  expect(report).toMatchObject({ addedCount: 3000, transferCounts: { contactLinks: 3000 } });
});
