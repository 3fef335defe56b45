import { isPlainObject } from "../../../shared/lib/isPlainObject";
import { pickValidSettings } from "../../../shared/settings/validSettings";
import { encodeBirthday, isBirthdayTuple } from "../../birthdays/lib/birthdayTuple";
import { isValidContactLink } from "../../contacts/lib/linkStorage";
import { decodeFile, RejectedFileError } from "./fileText";

const FORMAT = "rodi-transfer";
const FORMAT_VERSION = 1;

const SIGNATURE_BYTE_COUNT = 64;
const JSON_OBJECT_PATTERN = /^(\xef\xbb\xbf)?\s*\{\s*"/;

/** These describe one phone: a new one must still offer its permissions and its first export. */
const DEVICE_SETTING_NAMES = [
  "contactsCardDismissed",
  "reminderCardDismissed",
  "lastExportAt",
  "lastExportChecksum",
];

/** On another phone a contact id belongs to someone else, so only the fingerprint is kept. */
function removeDeviceData({ birthdays, contactLinks, settings }) {
  const settingEntries = Object.entries(pickValidSettings(settings));
  return {
    birthdays: birthdays.map((birthday) => ({ ...birthday, contactId: null })),
    contactLinks: contactLinks.map((link) => ({ ...link, contactId: null, isUnbound: true })),
    settings: Object.fromEntries(
      settingEntries.filter(([name]) => !DEVICE_SETTING_NAMES.includes(name)),
    ),
  };
}

/** Takes `{ birthdays, contactLinks, settings }`, with only the settings that were changed. */
export function formatTransferFile(userData) {
  return JSON.stringify({
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    ...removeDeviceData(userData),
  });
}

/** Judges by content, since messaging apps rename files. */
export function isJsonFile(bytes) {
  return JSON_OBJECT_PATTERN.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
}

function parseJson(bytes) {
  try {
    return JSON.parse(decodeFile(bytes));
  } catch (cause) {
    throw new RejectedFileError("damaged", "transfer file is not valid JSON", { cause });
  }
}

function hasValidStructure({ birthdays, contactLinks, settings }) {
  return (
    Array.isArray(birthdays) &&
    birthdays.every((record) => isPlainObject(record) && isBirthdayTuple(encodeBirthday(record))) &&
    Array.isArray(contactLinks) &&
    contactLinks.every(isValidContactLink) &&
    isPlainObject(settings)
  );
}

/** Returns `{ birthdays, contactLinks, settings }`, or throws `RejectedFileError`. */
export function parseTransferFile(bytes) {
  const content = parseJson(bytes);
  const { format, formatVersion } = content;
  if (format !== FORMAT) {
    throw new RejectedFileError("wrongHeader", `Not a birthday file: format must be "${FORMAT}"`);
  }
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    throw new RejectedFileError(
      "newerVersion",
      `transfer file has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
  if (formatVersion !== FORMAT_VERSION || !hasValidStructure(content)) {
    throw new RejectedFileError("damaged", "transfer file has an invalid structure");
  }
  return removeDeviceData(content);
}
