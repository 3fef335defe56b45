import { getDayOfMonth, getDaysInMonth, getMonth, getYear } from "../../../shared/lib/dates";

/** The years in which the Julian calendar, which fixes Easter, is 13 days behind the Gregorian. */
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2099;

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function formatValue(value) {
  return typeof value === "string" ? `"${value}"` : String(value);
}

function isValidDate(date) {
  return (
    typeof date === "string" &&
    DATE_PATTERN.test(date) &&
    getDayOfMonth(date) <= getDaysInMonth(getYear(date), getMonth(date))
  );
}

export function assertSupportedYear(year) {
  if (!Number.isInteger(year) || year < MIN_YEAR || year > MAX_YEAR) {
    throw new RangeError(
      `year must be an integer between ${MIN_YEAR} and ${MAX_YEAR}, received ${formatValue(year)}`,
    );
  }
}

export function assertSupportedDate(date) {
  if (!isValidDate(date)) {
    throw new RangeError(`date must be an existing YYYY-MM-DD date, received ${formatValue(date)}`);
  }
  assertSupportedYear(getYear(date));
}
