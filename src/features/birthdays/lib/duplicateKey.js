import { normalizeText } from "../../../shared/lib/text/normalizeText";

export function getDayMonthKey({ day, month }) {
  return `${month}-${day}`;
}

/** Duplicates share this key of name, day and month. It ignores case, accents and extra spaces. */
export function getDuplicateKey(birthday) {
  const nameKey = normalizeText(birthday.name).trim().replace(/\s+/g, " ");
  return `${getDayMonthKey(birthday)} ${nameKey}`;
}

/** Returns whether `birthdays` has a duplicate of `birthday` under another id. */
export function hasDuplicate(birthdays, birthday) {
  const key = getDuplicateKey(birthday);
  return birthdays.some(
    (other) =>
      other.id !== birthday.id && other.day === birthday.day && getDuplicateKey(other) === key,
  );
}
