/** A celebrant is one person on one date, with the occasion that they celebrate. */
import { getStrings } from "../../../shared/i18n/strings";
import { getNameLabel } from "../../calendar/lib/labels";

export function createContactCelebrant(contactLink, nameDay, date) {
  return {
    personId: `contact:${contactLink.contactId}`,
    date,
    displayName: contactLink.displayName,
    contactId: contactLink.contactId,
    nameDay,
    matchedName: contactLink.matchedName ?? nameDay.names[0],
  };
}

/** Returns text such as "Name day · Antonis". */
export function describeOccasion({ nameDay, matchedName }, language) {
  const { greetings } = getStrings(language);
  return `${greetings.nameDayOccasion} · ${getNameLabel(nameDay, language, matchedName)}`;
}
