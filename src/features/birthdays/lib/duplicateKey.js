import { normalizeText } from "../../../shared/lib/text/normalizeText";

/** Duplicates share this key of name, day and month. It ignores case, accents and extra spaces. */
export function getDuplicateKey({ name, day, month }) {
  return `${month}-${day} ${normalizeText(name).trim().replace(/\s+/g, " ")}`;
}

/** Returns whether `birthdays` has a duplicate of `birthday` under another id. */
export function hasDuplicate(birthdays, birthday) {
  const key = getDuplicateKey(birthday);
  return birthdays.some(
    (other) =>
      other.id !== birthday.id && other.day === birthday.day && getDuplicateKey(other) === key,
  );
}
