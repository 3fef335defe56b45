/**
 * A celebrant is one person on one date: `{ personId, date, displayName, contactId, birthdayId,
 * phone, isFavorite, nameDay, matchedName, isBirthday, age }`. It has a `nameDay`, `isBirthday`,
 * or both; a field that does not apply is null.
 */
import { getStrings } from "../../../shared/i18n/strings";
import { getNameLabel } from "../../calendar/lib/labels";

export function createContactCelebrant(contactLink, nameDay, date) {
  return {
    personId: `contact:${contactLink.contactId}`,
    date,
    displayName: contactLink.displayName,
    contactId: contactLink.contactId,
    birthdayId: null,
    phone: null,
    isFavorite: contactLink.isFavorite === true,
    nameDay,
    matchedName: contactLink.matchedName ?? null,
    isBirthday: false,
    age: null,
  };
}

/** Returns the tone of the celebrant's avatar, chip and greeting. */
export function getCelebrantTone({ isBirthday }) {
  return isBirthday ? "birthday" : "accent";
}

/** Returns text such as "Name day · Antonis" or "Birthday · turns 37". */
export function describeOccasion({ nameDay, isBirthday, age }, language) {
  const { occasions } = getStrings(language).greetings;
  if (!isBirthday) {
    return `${occasions.nameDay} · ${getNameLabel(nameDay, language)}`;
  }
  const occasion = nameDay ? occasions.both : occasions.birthday;
  if (age === null) {
    return occasion;
  }
  return `${occasion} · ${age === 0 ? occasions.dayOfBirth : occasions.turns(age)}`;
}
