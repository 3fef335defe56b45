import { getYear } from "../../../shared/lib/dates";

/** Returns the age that is reached on the birthday in the year of `date`, or null without a year. */
export function getAge(birthday, date) {
  return birthday.year ? getYear(date) - birthday.year : null;
}

/** Returns the person of `birthday` as a celebrant of the birthday that falls on `date`. */
export function createBirthdayCelebrant(birthday, date) {
  return {
    personId: `birthday:${birthday.id}`,
    date,
    displayName: birthday.name,
    contactId: birthday.contactId ?? null,
    birthdayId: birthday.id,
    phone: birthday.phone ?? null,
    isFavorite: birthday.isFavorite === true,
    nameDay: null,
    matchedName: null,
    isBirthday: true,
    age: getAge(birthday, date),
  };
}

/** Returns the person of `birthday` as a celebrant of the `nameDay` that they were given. */
export function createNameDayCelebrant(birthday, nameDay, date) {
  return { ...createBirthdayCelebrant(birthday, date), nameDay, isBirthday: false, age: null };
}
