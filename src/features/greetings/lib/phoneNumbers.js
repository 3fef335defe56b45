// Contact apps wrap numbers in direction marks, and separate digit groups in many ways.
const SEPARATOR_PATTERN = /[\s().\-\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g;
const TRUNK_PREFIX_PATTERN = /((?:\+|^00)\d{1,3}\)?\s*)\(0\)/;
const TRAILING_EXTENSION_PATTERN = /(\d\s*)\(\d+\)\s*$/;
// After an area code a slash separates digits ("030/1234567"); later it starts another number.
const NUMBER_PATTERN = /\+?(?:\d{2,7}\/)?\d{3,}/;
const MAX_DIGIT_COUNT = 17;
const NATIONAL_DIGIT_COUNT = 10;

const MOBILE_LABEL_PATTERN = /mobile|iphone|cell|handy|κινητ/i;
const GREEK_MOBILE_PATTERN = /^(?:\+30|0030)?69\d{8}$/;
// Phones label a new number "mobile" by default, landlines included.
const GREEK_LANDLINE_PATTERN = /^(?:\+30|0030)?2\d{9}$/;
const MACHINE_LABEL_PATTERN = /fax|pager|φαξ/i;

/**
 * Returns the digits of the first number in `text`, with its leading "+", or null when there is
 * none. An extension or pause ends the number.
 */
export function getDialNumber(text) {
  const digits = text
    .replace(TRUNK_PREFIX_PATTERN, "$1")
    .replace(TRAILING_EXTENSION_PATTERN, "$1")
    .replace(SEPARATOR_PATTERN, "")
    .match(NUMBER_PATTERN)?.[0]
    .replace("/", "");
  return digits !== undefined && digits.length <= MAX_DIGIT_COUNT ? digits : null;
}

/** Tells whether the numbers are equal, or differ only in a country code that one of them lacks. */
function isSameNumber(first, second) {
  const [shorter, longer] = [first, second]
    .map((number) => number.replace(/^00/, "+"))
    .sort((left, right) => left.length - right.length);
  return shorter === longer || (shorter.length >= NATIONAL_DIGIT_COUNT && longer.endsWith(shorter));
}

/** Returns `{ number, label, dialNumber }` for each distinct number of a celebrant and contact. */
export function listPhoneNumbers({ phone }, contact) {
  return [...(contact?.phoneNumbers ?? []), { number: phone ?? "", label: null }]
    .map((phoneNumber) => ({ ...phoneNumber, dialNumber: getDialNumber(phoneNumber.number) }))
    .filter(({ dialNumber }) => dialNumber !== null)
    .filter(
      ({ dialNumber }, index, phoneNumbers) =>
        index === phoneNumbers.findIndex((other) => isSameNumber(other.dialNumber, dialNumber)),
    );
}

function isMobile({ label, dialNumber }) {
  return (
    GREEK_MOBILE_PATTERN.test(dialNumber) ||
    (MOBILE_LABEL_PATTERN.test(label) && !GREEK_LANDLINE_PATTERN.test(dialNumber))
  );
}

/** Returns the number that is likeliest to take an SMS, or undefined for an empty list. */
export function findPreferredNumber(phoneNumbers) {
  return (
    phoneNumbers.find(isMobile) ??
    phoneNumbers.find(({ label }) => !MACHINE_LABEL_PATTERN.test(label)) ??
    phoneNumbers[0]
  );
}

export function createCallUrl(dialNumber) {
  return `tel:${dialNumber}`;
}

export function createSmsUrl(dialNumber, body, platform) {
  return `sms:${dialNumber}${platform === "ios" ? "&" : "?"}body=${encodeURIComponent(body)}`;
}

/** Translates a system label such as "faxWork" with `phoneLabels`; the user's own label stays. */
export function getPhoneLabel(label, phoneLabels) {
  const key = label?.toLowerCase().replace(/^(?:home|work|other)?(fax|pager)(?:home|work)?$/, "$1");
  return Object.keys(phoneLabels).includes(key) ? phoneLabels[key] : label;
}
