import { MAX_FILE_BYTES } from "../../src/features/backup/lib/fileText";
import { importFile } from "../../src/features/backup/lib/importFile";
import { addBirthdays, readBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import {
  CONTEXT,
  createCsvBytes,
  createStorage,
  encodeText,
  HEADER,
  OLD_PHONE_ENTRIES,
} from "./helpers";

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `Person ${index},5,3,,`);
}

test("adds new rows and skips stored ones", async () => {
  const storage = createStorage(OLD_PHONE_ENTRIES);
  const { report } = await importFile(
    storage,
    createCsvBytes("Anna,1,1,,", "giorgos,29,2,,"),
    CONTEXT,
  );
  expect(report).toEqual({
    addedCount: 1,
    skippedRows: [{ line: 3, name: "giorgos", reason: "alreadyStored" }],
  });
  expect(await readBirthdays(storage)).toHaveLength(3);
});

test("fills the list to exactly 3,000 birthdays", async () => {
  const storage = createStorage(OLD_PHONE_ENTRIES);
  await importFile(storage, createCsvBytes(...createRows(2998)), CONTEXT);
  expect(await readBirthdays(storage)).toHaveLength(3000);
});

test.each([
  ["another header", encodeText("first,last,born\na,b,c"), { code: "wrongHeader" }],
  ["other JSON", encodeText('{"name":"Eleni"}'), { code: "wrongHeader" }],
  ["no day column", encodeText("name,month,year,phone"), { code: "missingColumn", column: "day" }],
  [
    "a renamed column",
    encodeText("name,day,month,year,tel"),
    { code: "missingColumn", column: "phone" },
  ],
  ["two phone columns", encodeText(`${HEADER},phone`), { code: "repeatedColumn", column: "phone" }],
  ["no bytes", new Uint8Array(), { code: "empty" }],
  [
    "Windows-1253",
    Buffer.from(`${HEADER}\n\xc5\xeb\xdd\xed\xe7,5,3,,`, "latin1"),
    { code: "notUtf8" },
  ],
  ["UTF-16", Buffer.from(`\ufeff${HEADER}`, "utf16le"), { code: "notUtf8" }],
  ["UTF-16 and no BOM", Buffer.from(HEADER, "utf16le"), { code: "notUtf8" }],
  ["more than 5 MB", new Uint8Array(MAX_FILE_BYTES + 1), { code: "tooLarge" }],
  ["10,001 lines", createCsvBytes(...createRows(10_000)), { code: "tooManyRows" }],
  ["a line of 1 MB", createCsvBytes("a".repeat(1_000_000)), { code: "lineTooLong" }],
  ["a 3,001st birthday", createCsvBytes(...createRows(2999)), { code: "tooManyBirthdays" }],
])("refuses a file with %s and stores nothing", async (_description, bytes, refusal) => {
  const storage = createStorage(OLD_PHONE_ENTRIES);
  expect(await importFile(storage, bytes, CONTEXT)).toEqual({ refusal });
  expect(storage.getEntries()).toEqual(OLD_PHONE_ENTRIES);
});

test("keeps a birthday that is saved during an import", async () => {
  const storage = createStorage();
  await Promise.all([
    importFile(storage, createCsvBytes("Anna,1,1,,"), CONTEXT),
    addBirthdays(storage, [{ name: "Nikos", day: 2, month: 2 }], CONTEXT),
  ]);
  expect(await readBirthdays(storage)).toMatchObject([{ name: "Anna" }, { name: "Nikos" }]);
});
