import { createTextIndex } from "../../../shared/lib/text/textIndex";
import { listPublicHolidays } from "../../calendar/lib/holidays";
import { findNameDay } from "../../calendar/lib/nameDays";
import { prepareCalendarSearch } from "../../calendar/lib/searchNameDays";
import { listWorldDays } from "../../calendar/lib/worldDays";
import { listNameDayIds } from "../../contacts/lib/contactLinks";

function getSearchText({ title, titleEn, aliases = [] }) {
  return [title, titleEn, ...aliases].join(" ");
}

function listContactOccasions(contactLink) {
  return listNameDayIds(contactLink).map((nameDayId) => ({ contactLink, nameDayId }));
}

function listBirthdayOccasions(birthday) {
  const nameDayIds = findNameDay(birthday.nameDayId) ? [null, birthday.nameDayId] : [null];
  return nameDayIds.map((nameDayId) => ({ birthday, nameDayId }));
}

/** Indexes the observances of `year` and the user's people. */
export function createSearchIndex({ contactLinks, birthdays, year }) {
  const holidayIndex = createTextIndex(listPublicHolidays(year), getSearchText);
  const worldDayIndex = createTextIndex(listWorldDays(year), getSearchText);
  const birthdayIndex = createTextIndex(
    birthdays.filter((birthday) => !birthday.ignored),
    (birthday) => birthday.name,
  );
  const linkIndex = createTextIndex(contactLinks, (link) => link.displayName);
  return {
    findHolidays: holidayIndex.findItems,
    findWorldDays: worldDayIndex.findItems,

    /** An occasion has a `contactLink` or a `birthday`, and a `nameDayId`, null for a birthday. */
    findOccasions: (query, maxPeopleCount) => [
      ...birthdayIndex.findItems(query, maxPeopleCount).flatMap(listBirthdayOccasions),
      ...linkIndex.findItems(query, maxPeopleCount).flatMap(listContactOccasions),
    ],

    async prepareTerms() {
      await prepareCalendarSearch();
      for (const textIndex of [holidayIndex, worldDayIndex, birthdayIndex, linkIndex]) {
        await textIndex.prepareTerms();
      }
    },
  };
}
