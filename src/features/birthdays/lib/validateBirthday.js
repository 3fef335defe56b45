import { createDate, getDaysInMonth, getYear } from "../../../shared/lib/dates";
import { exceedsLength } from "./textLength";

export const MAX_NAME_LENGTH = 60;
export const MAX_PHONE_LENGTH = 30;
const MIN_BIRTH_YEAR = 1900;

const LEAP_YEAR = 2000;
// A spreadsheet can save 5 as "05", "5.0" or "5,0".
const INTEGER_PATTERN = /^(\d+)(?:[.,]0+)?$/;
const COMBINING_MARK_PATTERN = /\p{M}/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

function parseText(value) {
  const text = String(value ?? "").trim();
  // `normalize` is slow on Android, so only text with decomposed accents goes through it.
  return COMBINING_MARK_PATTERN.test(text) ? text.normalize("NFC") : text;
}

/** Returns null for an empty `value`, and NaN for one that is not a whole number. */
function parseInteger(value) {
  const text = String(value ?? "").trim();
  return text === "" ? null : Number(INTEGER_PATTERN.exec(text)?.[1]);
}

function isIntegerInRange(value, min, max) {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Returns whether `day` of `month` exists in some year. */
export function isValidDayOfMonth(day, month) {
  return (
    isIntegerInRange(month, 1, 12) && isIntegerInRange(day, 1, getDaysInMonth(LEAP_YEAR, month))
  );
}

function getNameError({ name }) {
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) {
    return "required";
  }
  return exceedsLength(name, MAX_NAME_LENGTH) ? "tooLong" : null;
}

function getMonthError({ month }) {
  if (month === null) {
    return "required";
  }
  return isIntegerInRange(month, 1, 12) ? null : "invalid";
}

function getDayError({ day, month, year }) {
  if (day === null) {
    return "required";
  }
  if (!isIntegerInRange(day, 1, 31)) {
    return "invalid";
  }
  if (getMonthError({ month })) {
    return null;
  }
  if (!isValidDayOfMonth(day, month)) {
    return "notInMonth";
  }
  return year >= MIN_BIRTH_YEAR && day > getDaysInMonth(year, month) ? "notLeapYear" : null;
}

function getYearError({ day, month, year }, currentDate) {
  if (year === null) {
    return null;
  }
  if (!isIntegerInRange(year, 1000, 9999)) {
    return "invalid";
  }
  if (year < MIN_BIRTH_YEAR) {
    return "tooEarly";
  }
  const isFuture = isValidDayOfMonth(day, month)
    ? createDate(year, month, day) > currentDate
    : year > getYear(currentDate);
  return isFuture ? "future" : null;
}

function getPhoneError({ phone }) {
  return phone !== null && exceedsLength(phone, MAX_PHONE_LENGTH) ? "tooLong" : null;
}

/**
 * Validates `{ name, day, month, year, phone }`, each given as text, a number or nothing.
 * Returns `{ birthday, errors }`: the parsed fields, or null when `errors` maps a field to a code.
 * docs/birthdays.md lists the codes.
 */
export function validateBirthday(input, currentDate) {
  const birthday = {
    name: parseText(input.name),
    day: parseInteger(input.day),
    month: parseInteger(input.month),
    year: parseInteger(input.year),
    phone: parseText(input.phone) || null,
  };
  const errorEntries = [
    ["name", getNameError(birthday)],
    ["day", getDayError(birthday)],
    ["month", getMonthError(birthday)],
    ["year", getYearError(birthday, currentDate)],
    ["phone", getPhoneError(birthday)],
  ].filter(([, code]) => code !== null);
  return {
    birthday: errorEntries.length === 0 ? birthday : null,
    errors: Object.fromEntries(errorEntries),
  };
}
