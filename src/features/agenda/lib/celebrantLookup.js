import { getAnniversaryDate } from "../../../shared/lib/dates";
import { groupBy } from "../../../shared/lib/groupBy";
import {
  createBirthdayCelebrant,
  createNameDayCelebrant,
} from "../../birthdays/lib/birthdayCelebrant";
import { createDateLookup } from "../../calendar/lib/dateLookup";
import { createContactCelebrant } from "../../greetings/lib/celebrant";

/** Maps each NameDay id to the links that celebrate it, as their main or an extra feast. */
function groupLinksByNameDayId(contactLinks) {
  const visibleLinks = contactLinks.filter((link) => !link.ignored);
  const extraLinks = visibleLinks
    .filter((link) => link.extraNameDayIds?.length > 0)
    .flatMap((link) => link.extraNameDayIds.map((nameDayId) => ({ ...link, nameDayId })));
  return groupBy(visibleLinks.concat(extraLinks), (link) => link.nameDayId);
}

function createBirthdayLookup(birthdays) {
  return createDateLookup((year) =>
    birthdays
      .filter((birthday) => (birthday.year ?? year) <= year)
      .map((birthday) => ({
        birthday,
        date: getAnniversaryDate(year, birthday.month, birthday.day),
      })),
  );
}

function getIdentity({ contactId, personId }) {
  return contactId ?? personId;
}

/** Keeps every birthday, and one entry for a person who has several occasions on a date. */
function mergeOccasions(birthdayCelebrants, nameDayCelebrants) {
  const unmergedByIdentity = new Map(
    nameDayCelebrants.map((celebrant) => [getIdentity(celebrant), celebrant]),
  );
  const mergedCelebrants = birthdayCelebrants.map((celebrant) => {
    const { nameDay, matchedName, isFavorite } =
      unmergedByIdentity.get(getIdentity(celebrant)) ?? celebrant;
    unmergedByIdentity.delete(getIdentity(celebrant));
    return { ...celebrant, nameDay, matchedName, isFavorite: isFavorite || celebrant.isFavorite };
  });
  return [...mergedCelebrants, ...unmergedByIdentity.values()];
}

/** Returns `listCelebrants(date, nameDays)`, which orders favourites first, then birthdays. */
export function createCelebrantLookup(contactLinks, allBirthdays) {
  const birthdays = allBirthdays.filter((birthday) => !birthday.ignored);
  const linksByNameDayId = groupLinksByNameDayId(contactLinks);
  const birthdaysByNameDayId = groupBy(birthdays, (birthday) => birthday.nameDayId);
  const listBirthdaysOnDate = createBirthdayLookup(birthdays);

  return function listCelebrants(date, nameDays) {
    const celebrants = mergeOccasions(
      listBirthdaysOnDate(date).map(({ birthday }) => createBirthdayCelebrant(birthday, date)),
      nameDays.flatMap((nameDay) => [
        ...(birthdaysByNameDayId.get(nameDay.id) ?? []).map((birthday) =>
          createNameDayCelebrant(birthday, nameDay, date),
        ),
        ...(linksByNameDayId.get(nameDay.id) ?? []).map((link) =>
          createContactCelebrant(link, nameDay, date),
        ),
      ]),
    );
    return celebrants.sort((first, second) => Number(second.isFavorite) - Number(first.isFavorite));
  };
}
