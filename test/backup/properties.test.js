import fc from "fast-check";
import Papa from "papaparse";

import { formatBirthdayCsv, parseBirthdayCsv } from "../../src/features/backup/lib/birthdayCsv";
import { importFile } from "../../src/features/backup/lib/importFile";
import { listUnreadableEntries } from "../../src/features/backup/lib/recovery";
import { getDuplicateKey } from "../../src/features/birthdays/lib/duplicateKey";
import { validateBirthday } from "../../src/features/birthdays/lib/validateBirthday";
import transferFile from "../fixtures/transferFileVersion1.json";
import {
  CONTEXT,
  createCsvBytes,
  createStorage,
  encodeText,
  HEADER,
  OLD_PHONE_ENTRIES,
} from "./helpers";

const OPTIONS = { seed: 20270109, numRuns: 1000 };

const SPECIAL_TOKENS = [
  ...`'"=+-@,;|\t\n \u00a0\u200b\ufeff\0?0{é😀`,
  "Ελένη",
  "6.9E+09",
  "#N/A",
  "6900000001",
  ".0",
  HEADER,
];
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SPECIAL_TOKENS), maxLength: 6 }),
  fc.string({ unit: "grapheme" }),
);
const birthdayArbitrary = fc
  .record({
    name: textArbitrary,
    day: fc.integer({ min: 1, max: 31 }),
    month: fc.integer({ min: 1, max: 12 }),
    year: fc.option(fc.integer({ min: 1900, max: 2026 })),
    phone: textArbitrary,
  })
  .map((fields) => validateBirthday(fields, CONTEXT.currentDate).birthday)
  .filter(Boolean);
const birthdaysArbitrary = fc.uniqueArray(birthdayArbitrary, { selector: getDuplicateKey });

test("export then import returns the same birthdays", () => {
  const property = fc.property(birthdaysArbitrary, (birthdays) => {
    const bytes = encodeText(formatBirthdayCsv(birthdays));
    expect(parseBirthdayCsv(bytes, CONTEXT.currentDate)).toEqual({ birthdays, skippedRows: [] });
  });
  fc.assert(property, OPTIONS);
});

test.each([",", ";", "\t"])("no exported cell is a formula when split at %j", (delimiter) => {
  const property = fc.property(birthdaysArbitrary, (birthdays) => {
    const cells = Papa.parse(formatBirthdayCsv(birthdays), { delimiter }).data.flat();
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

test("arbitrary bytes are refused and leave the store unchanged", async () => {
  const bytesArbitrary = fc.oneof(
    fc.uint8Array({ size: "medium" }),
    fc.string({ unit: "binary", size: "medium" }).map(encodeText),
    fc.json().map(encodeText),
  );
  const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
    const storage = createStorage(OLD_PHONE_ENTRIES);
    expect(await importFile(storage, bytes, CONTEXT)).toHaveProperty("refusal");
    expect(storage.getEntries()).toEqual(OLD_PHONE_ENTRIES);
  });
  await fc.assert(property, OPTIONS);
});

test("a valid row survives arbitrary punctuation on the lines around it", () => {
  const junkArbitrary = fc.string({ unit: fc.constantFrom(...'"", ;\n\ra1'), maxLength: 12 });
  const property = fc.property(junkArbitrary, junkArbitrary, (prefix, suffix) => {
    const bytes = createCsvBytes(prefix, "Eleni,5,3,1990,", suffix);
    const { birthdays } = parseBirthdayCsv(bytes, CONTEXT.currentDate);
    expect(birthdays.map(({ name }) => name)).toContain("Eleni");
  });
  fc.assert(property, OPTIONS);
});

test("a transfer file with one changed byte leaves the store readable", async () => {
  const bytes = encodeText(JSON.stringify(transferFile));
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, byte) => {
    const storage = createStorage();
    await importFile(storage, bytes.with(index, byte), CONTEXT);
    expect(await listUnreadableEntries(storage)).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});
