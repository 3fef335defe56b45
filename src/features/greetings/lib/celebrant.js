/**
 * A celebrant is one person on one date: `{ personId, date, displayName, contactId, birthdayId,
 * phone, isFavorite, nameDay, matchedName, isBirthday, age }`. It has a `nameDay`, `isBirthday`,
 * or both; a field that does not apply is null.
 */
import { formatRelativeDate } from "../../../shared/i18n/formatDate";
import { getStrings } from "../../../shared/i18n/strings";
import { getNameLabel, getSaintLabel } from "../../calendar/lib/labels";

export const OCCASION_TONES = { nameDay: "accent", birthday: "birthday" };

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
  return isBirthday ? OCCASION_TONES.birthday : OCCASION_TONES.nameDay;
}

function getBirthdayParts({ nameDay, age }, { occasions }) {
  const ageText = age === 0 ? occasions.dayOfBirth : occasions.turns(age);
  return {
    occasion: nameDay ? occasions.both : occasions.birthday,
    ageSuffix: age === null ? "" : ` · ${ageText}`,
  };
}

/** Returns text such as "Name day · Antonis" or "Birthday · turns 37". */
export function describeOccasion(celebrant, language) {
  const { greetings } = getStrings(language);
  if (!celebrant.isBirthday) {
    return `${greetings.occasions.nameDay} · ${getNameLabel(celebrant.nameDay, language)}`;
  }
  const { occasion, ageSuffix } = getBirthdayParts(celebrant, greetings);
  return occasion + ageSuffix;
}

/** Returns text such as "Celebrates today · St Anthony" or "Birthday tomorrow · turns 37". */
export function describeOccasionDate(celebrant, currentDate, language) {
  const { greetings } = getStrings(language);
  const relativeDate = formatRelativeDate(celebrant.date, currentDate, language);
  if (!celebrant.isBirthday) {
    const formatPhrase = celebrant.date < currentDate ? greetings.celebrated : greetings.celebrates;
    return `${formatPhrase(relativeDate)} · ${getSaintLabel(celebrant.nameDay, language)}`;
  }
  const { occasion, ageSuffix } = getBirthdayParts(celebrant, greetings);
  return `${occasion} ${relativeDate}${ageSuffix}`;
}
