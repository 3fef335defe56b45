import { hashText } from "../../../shared/lib/hashText";
import { memoizeByWord } from "../../../shared/lib/text/memoizeByWord";
import { normalizeText } from "../../../shared/lib/text/normalizeText";

const MAX_NUMBER_COUNT = 4;
const SEPARATOR = ".";

// The last nine digits exclude a country code and a trunk prefix. Cypriot numbers and Greek short
// codes have fewer, so those two country codes are removed first.
const SIGNIFICANT_DIGIT_COUNT = 9;
const COUNTRY_CODE_PATTERN = /^(\+|00)(30|357)?/;

/** Returns the same key for every case, accent and word order of a name. */
function getNameKey(displayName) {
  return (normalizeText(displayName).match(/[^\s,]+/g) ?? []).sort().join(" ");
}

/** Returns the same key for the national and international forms of a number. */
export function getNumberKey({ number }) {
  const digits = number.replace(/[^\d+]/g, "").replace(COUNTRY_CODE_PATTERN, "");
  return digits.slice(-SIGNIFICANT_DIGIT_COUNT) || number;
}

const hashName = memoizeByWord((displayName) => hashText(getNameKey(displayName)));

export function getNameHash({ displayName }) {
  return hashName(displayName);
}

export function listNumberHashes({ phoneNumbers = [] }) {
  return [...new Set(phoneNumbers.map(getNumberKey))].map(hashText).sort();
}

/** Returns the hashes of the name and of up to four numbers, in at most 39 characters. */
export function createContactFingerprint(contact) {
  const numberHashes = listNumberHashes(contact).slice(0, MAX_NUMBER_COUNT);
  return [getNameHash(contact), ...numberHashes].join(SEPARATOR);
}

export function parseContactFingerprint(contactFingerprint) {
  const [nameHash, ...numberHashes] = contactFingerprint.split(SEPARATOR);
  return { nameHash, numberHashes };
}
