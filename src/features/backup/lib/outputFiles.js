/** Each `create…File` returns the `{ name, mimeType, text }` that the files service takes. */
import { padTwoDigits } from "../../../shared/lib/dates";
import { hashText } from "../../../shared/lib/hashText";
import { getLocalDateTime } from "../../../shared/lib/timeZone";
import { storedSettings } from "../../../shared/settings/settingsStorage";
import { readBirthdays } from "../../birthdays/lib/birthdayStorage";
import { storedContactLinks } from "../../contacts/lib/linkStorage";
import { formatBirthdayCsv } from "./birthdayCsv";
import { COLUMNS } from "./csv/header";
import { listUnreadableEntries } from "./recovery";
import { formatTransferFile } from "./transferFile";

/** Includes the seconds, because iOS refuses to create a file whose name exists. */
function formatTimestamp({ now, timeZone }) {
  const { date, time } = getLocalDateTime(now, timeZone);
  return `${date}-${time.replace(":", "")}${padTwoDigits(now.getUTCSeconds())}`;
}

/** Changes when the CSV of `birthdays` would, which includes a deletion. */
export function getExportChecksum(birthdays) {
  return hashText(
    birthdays.map((birthday) => COLUMNS.map((column) => birthday[column])).join("\n"),
  );
}

export async function createBirthdayFile(storage, localTime) {
  const birthdays = await readBirthdays(storage);
  return {
    name: `rodi-birthdays-${formatTimestamp(localTime)}.csv`,
    mimeType: "text/csv",
    text: formatBirthdayCsv(birthdays),
    checksum: getExportChecksum(birthdays),
  };
}

export async function createTransferFile(storage, localTime) {
  return {
    name: `rodi-transfer-${formatTimestamp(localTime)}.json`,
    mimeType: "application/json",
    text: formatTransferFile({
      birthdays: await readBirthdays(storage),
      contactLinks: await storedContactLinks.read(storage),
      settings: await storedSettings.read(storage),
    }),
  };
}

export async function createUnreadableDataFile(storage, localTime) {
  const entries = await listUnreadableEntries(storage);
  return {
    name: `rodi-unreadable-${formatTimestamp(localTime)}.txt`,
    mimeType: "text/plain",
    text: entries.map(([key, text]) => `# ${key}\n${text}\n`).join("\n"),
  };
}
