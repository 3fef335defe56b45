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

/** Returns text such as "Name day · Antonis". */
export function describeOccasion({ nameDay }, language) {
  const { greetings } = getStrings(language);
  return nameDay ? `${greetings.nameDayOccasion} · ${getNameLabel(nameDay, language)}` : "";
}
