import { hasDuplicate } from "./duplicateKey";
import { validateBirthday } from "./validateBirthday";

/** Returns the values of the form for a stored `birthday`, or empty ones without it. */
export function createFormValues(birthday) {
  return {
    name: birthday?.name ?? "",
    day: String(birthday?.day ?? ""),
    month: birthday?.month ?? null,
    year: String(birthday?.year ?? ""),
    phone: birthday?.phone ?? "",
    contactId: birthday?.contactId ?? null,
    contactFingerprint: birthday?.contactFingerprint ?? null,
    nameDayId: birthday?.nameDayId ?? null,
  };
}

/** Returns the `fields` to store, or null and the `errors`. `id` is that of the edited birthday. */
export function validateFormValues(values, { id, birthdays, currentDate }) {
  const { birthday, errors } = validateBirthday(values, currentDate);
  if (birthday && hasDuplicate(birthdays, { ...birthday, id })) {
    return { fields: null, errors: { name: "duplicate" } };
  }
  return { fields: birthday && { ...values, ...birthday }, errors };
}
