import { validateBirthday } from "../../birthdays/lib/validateBirthday";

/** Returns `{ birthday }`, or the `name` with the `reason`, `field` and `value` of the first error. */
export function validateRow(fields, currentDate) {
  const { birthday, errors } = validateBirthday(fields, currentDate);
  if (birthday) {
    return { birthday };
  }
  const [[field, reason]] = Object.entries(errors);
  return { name: fields.name, reason, field, value: String(fields[field]) };
}
