/**
 * A birthday is stored as an array of its values. With field names, the longest list would exceed
 * the size that Android can read back from one key.
 */
import { isValidDayOfMonth } from "./validateBirthday";

const TUPLE_LENGTH = 12;

export function encodeBirthday(birthday) {
  return [
    birthday.id,
    birthday.name,
    birthday.day,
    birthday.month,
    birthday.year ?? null,
    birthday.phone ?? null,
    birthday.contactId ?? null,
    birthday.contactFingerprint ?? null,
    birthday.nameDayId ?? null,
    birthday.isFavorite ?? false,
    birthday.createdAt,
    birthday.updatedAt,
  ];
}

export function decodeBirthday(tuple) {
  return {
    id: tuple[0],
    name: tuple[1],
    day: tuple[2],
    month: tuple[3],
    year: tuple[4],
    phone: tuple[5],
    contactId: tuple[6],
    contactFingerprint: tuple[7],
    nameDayId: tuple[8],
    isFavorite: tuple[9],
    createdAt: tuple[10],
    updatedAt: tuple[11],
  };
}

function isNullableString(value) {
  return value === null || typeof value === "string";
}

export function isBirthdayTuple(tuple) {
  if (!Array.isArray(tuple) || tuple.length !== TUPLE_LENGTH) {
    return false;
  }
  const birthday = decodeBirthday(tuple);
  return (
    typeof birthday.id === "string" &&
    typeof birthday.name === "string" &&
    isValidDayOfMonth(birthday.day, birthday.month) &&
    (birthday.year === null || Number.isInteger(birthday.year)) &&
    isNullableString(birthday.phone) &&
    isNullableString(birthday.contactId) &&
    isNullableString(birthday.contactFingerprint) &&
    isNullableString(birthday.nameDayId) &&
    typeof birthday.isFavorite === "boolean" &&
    typeof birthday.createdAt === "string" &&
    typeof birthday.updatedAt === "string"
  );
}
