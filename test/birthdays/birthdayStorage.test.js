import { randomUUID } from "node:crypto";

import { generateBirthdays } from "../../benchmark/generateBirthdays";
import {
  addBirthdays,
  BirthdayLimitError,
  deleteBirthday,
  MAX_BIRTHDAY_COUNT,
  readBirthdays,
  updateBirthday,
} from "../../src/features/birthdays/lib/birthdayStorage";
import { validateBirthday } from "../../src/features/birthdays/lib/validateBirthday";
import { listNameDays } from "../../src/features/calendar/lib/nameDays";
import { addFailureControl } from "../fakes/failureControl";
import { createFakeStorage } from "../fakes/fakeStorage";
import version1Fixture from "../fixtures/birthdaysVersion1.json";
import { createBirthday, createBirthdayEntries } from "./birthdayEntries";

const TIMESTAMP = "2027-01-09T07:00:00.000Z";
const CONTEXT = { now: new Date(TIMESTAMP), createId: randomUUID };
const ELENI = createBirthday(0, { name: "Ελένη", day: 5, month: 3, year: 1990 });
const NIKOS = { name: "Νίκος", day: 1, month: 11 };
const SOFIA = { name: "Σοφία", day: 2, month: 2 };

function createStorage(storedEntries) {
  return addFailureControl(createFakeStorage({ storedEntries }));
}

function createBirthdayStorage(birthdays) {
  return createStorage(createBirthdayEntries(birthdays));
}

async function readNames(storage) {
  return (await readBirthdays(storage)).map(({ name }) => name);
}

test("reads the version 1 format", async () => {
  const storage = createStorage({ birthdays: JSON.stringify(version1Fixture) });
  expect(await readBirthdays(storage)).toEqual([
    {
      id: "6f1c2b7e-3d54-4a8b-9c10-2e7f5a9b0c31",
      name: "Ελένη Δήμου",
      day: 5,
      month: 3,
      year: 1990,
      phone: "+30 690 000 0001",
      contactId: "42",
      contactFingerprint: "1x9k2ab.qz81m0",
      nameDayId: null,
      isFavorite: true,
      createdAt: "2026-11-02T08:15:00.000Z",
      updatedAt: "2026-12-24T19:40:00.000Z",
    },
    expect.objectContaining({ day: 29, month: 2, year: null, nameDayId: "giorgos.george" }),
  ]);
});

test("gives an added birthday an id and timestamps", async () => {
  const storage = createStorage();
  await addBirthdays(storage, [NIKOS], { ...CONTEXT, createId: () => "new-id" });
  expect(await readBirthdays(storage)).toMatchObject([
    { ...NIKOS, id: "new-id", createdAt: TIMESTAMP, updatedAt: TIMESTAMP },
  ]);
});

test.each([
  ["a duplicate of a stored birthday", { name: "ΕΛΕΝΗ", day: 5, month: 3 }],
  ["a duplicate of an earlier candidate", { ...NIKOS, year: 1980 }],
  ["a stored id under another name", { ...ELENI, name: "Λένα" }],
])("skips %s", async (_description, duplicate) => {
  const result = await addBirthdays(createBirthdayStorage([ELENI]), [NIKOS, duplicate], CONTEXT);
  expect(result).toMatchObject({ birthdays: [ELENI, NIKOS], added: [NIKOS], skipped: [duplicate] });
});

test("keeps both of two concurrent additions", async () => {
  const storage = createStorage();
  await Promise.all([NIKOS, SOFIA].map((candidate) => addBirthdays(storage, [candidate], CONTEXT)));
  expect(await readNames(storage)).toEqual(["Νίκος", "Σοφία"]);
});

test("adds nothing when the candidates would exceed the limit", async () => {
  const storage = createBirthdayStorage(generateBirthdays(MAX_BIRTHDAY_COUNT - 1));
  await expect(addBirthdays(storage, [NIKOS, SOFIA], CONTEXT)).rejects.toThrow(BirthdayLimitError);
  expect(await readBirthdays(storage)).toHaveLength(MAX_BIRTHDAY_COUNT - 1);
});

test("does not count skipped duplicates towards the limit", async () => {
  const birthdays = generateBirthdays(MAX_BIRTHDAY_COUNT);
  const { skipped } = await addBirthdays(createBirthdayStorage(birthdays), birthdays, CONTEXT);
  expect(skipped).toHaveLength(MAX_BIRTHDAY_COUNT);
});

test("adds nothing when one candidate could not be read back", async () => {
  const storage = createBirthdayStorage([ELENI]);
  await expect(addBirthdays(storage, [NIKOS, { ...SOFIA, month: 13 }], CONTEXT)).rejects.toThrow(
    TypeError,
  );
  expect(await readNames(storage)).toEqual(["Ελένη"]);
});

test("updates only the changed fields and updatedAt", async () => {
  const storage = createBirthdayStorage([ELENI]);
  await updateBirthday(storage, { id: ELENI.id, changes: { day: 6 } }, CONTEXT);
  expect(await readBirthdays(storage)).toEqual([{ ...ELENI, day: 6, updatedAt: TIMESTAMP }]);
});

test("deletes only the birthday with the id", async () => {
  const storage = createBirthdayStorage([ELENI, NIKOS]);
  await deleteBirthday(storage, ELENI.id);
  expect(await readNames(storage)).toEqual(["Νίκος"]);
});

test.each([
  ["truncated JSON", createBirthdayEntries([ELENI]).birthdays.slice(0, -5), "damaged"],
  ["a malformed record", createBirthdayEntries([{ ...ELENI, day: "5" }]).birthdays, "damaged"],
  ["a newer format", '{"formatVersion":2,"value":[]}', "newerVersion"],
])("does not overwrite %s", async (_description, text, code) => {
  const storage = createStorage({ birthdays: text });
  await expect(addBirthdays(storage, [NIKOS], CONTEXT)).rejects.toMatchObject({ code });
  expect(storage.getEntries().birthdays).toBe(text);
});

test("reads back the most records at the greatest length", async () => {
  const [longestNameDay] = listNameDays().sort(
    (first, second) => second.id.length - first.id.length,
  );
  const candidates = Array.from({ length: MAX_BIRTHDAY_COUNT }, (_, index) => ({
    name: String.fromCodePoint(0x20000 + index).repeat(60),
    day: 31,
    month: 12,
    year: 1999,
    phone: "📞".repeat(30),
    contactId: `${randomUUID()}:ABPerson`,
    contactFingerprint: Array(5).fill("1z141z3").join("."),
    nameDayId: longestNameDay.id,
  }));
  const storage = createStorage();
  await addBirthdays(storage, candidates, CONTEXT);
  expect(await readBirthdays(storage)).toMatchObject(candidates);
});

test("generates only valid birthdays for benchmarks", () => {
  const invalidBirthdays = generateBirthdays(MAX_BIRTHDAY_COUNT).filter(
    (birthday) => validateBirthday(birthday, "2025-01-01").birthday === null,
  );
  expect(invalidBirthdays).toEqual([]);
});
