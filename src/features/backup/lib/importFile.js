import { runTransaction } from "../../../shared/lib/storageQueue";
import { StoredValueError } from "../../../shared/lib/storedValue";
import { storedSettings } from "../../../shared/settings/settingsStorage";
import {
  addBirthdays,
  BirthdayLimitError,
  readBirthdays,
  storedBirthdays,
} from "../../birthdays/lib/birthdayStorage";
import { storedContactLinks } from "../../contacts/lib/linkStorage";
import { parseBirthdayCsv } from "./birthdayCsv";
import { RejectedFileError } from "./fileText";
import { mergeTransfer } from "./mergeTransfer";
import { runRecoveryTransaction } from "./recovery";
import { isJsonFile, parseTransferFile } from "./transferFile";

const CSV_IMPORTER = {
  storedValues: [storedBirthdays],
  async mergeFile(transaction, bytes, context) {
    const existingBirthdays = await readBirthdays(transaction);
    const { birthdays, skippedRows } = parseBirthdayCsv(
      bytes,
      context.currentDate,
      existingBirthdays,
    );
    const { added } = await addBirthdays(transaction, birthdays, context);
    return { addedCount: added.length, skippedRows };
  },
};

const TRANSFER_IMPORTER = {
  storedValues: [storedBirthdays, storedContactLinks, storedSettings],
  mergeFile: (transaction, bytes, context) =>
    mergeTransfer(transaction, parseTransferFile(bytes), context),
};

function getRefusal(error) {
  if (error instanceof RejectedFileError) {
    return { code: error.code, column: error.column };
  }
  if (error instanceof BirthdayLimitError) {
    return { code: "tooManyBirthdays" };
  }
  if (error instanceof StoredValueError) {
    return { code: "unreadableStorage" };
  }
  throw error;
}

/**
 * Merges a CSV or transfer file into `storage` in one write. `bytes` is null for a file too large
 * to read. Resolves to `{ report: { addedCount, skippedRows, transferCounts? } }` or to
 * `{ refusal: { code, column? } }`, and rejects when the storage fails.
 */
export async function importFile(storage, bytes, { now, currentDate, createId, isRecovery }) {
  if (bytes === null) {
    return { refusal: { code: "tooLarge" } };
  }
  const { storedValues, mergeFile } = isJsonFile(bytes) ? TRANSFER_IMPORTER : CSV_IMPORTER;
  const runUpdate = isRecovery ? runRecoveryTransaction : runTransaction;
  try {
    const report = await runUpdate(storage, storedValues, (transaction) =>
      mergeFile(transaction, bytes, { now, currentDate, createId }),
    );
    return { report };
  } catch (error) {
    return { refusal: getRefusal(error) };
  }
}
