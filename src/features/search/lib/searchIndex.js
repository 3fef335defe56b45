import { createTextFilter } from "../../../shared/lib/text/textFilter";
import { listPublicHolidays } from "../../calendar/lib/holidays";
import { findNameDay } from "../../calendar/lib/nameDays";
import { searchFeasts, searchNameDays } from "../../calendar/lib/searchNameDays";
import { listWorldDays } from "../../calendar/lib/worldDays";
import { splitIntoChunks } from "../../contacts/lib/chunks";
import { listNameDayIds } from "../../contacts/lib/contactLinks";

// A text filter indexes its items on its first query.
const WARM_UP_QUERY = "a";

function createIndexedFilter(items, getText) {
  const filterItems = createTextFilter(items, getText);
  filterItems(WARM_UP_QUERY);
  return filterItems;
}

function createTitleFilter(observances) {
  return createIndexedFilter(observances, ({ title, titleEn }) => `${title} ${titleEn}`);
}

function listContactOccasions(contactLink) {
  const { displayName } = contactLink;
  return listNameDayIds(contactLink).map((nameDayId) => ({ displayName, contactLink, nameDayId }));
}

function listBirthdayOccasions(birthday) {
  const nameDayIds = findNameDay(birthday.nameDayId) ? [null, birthday.nameDayId] : [null];
  return nameDayIds.map((nameDayId) => ({ displayName: birthday.name, birthday, nameDayId }));
}

function* createOccasionFilters(people, listOccasions) {
  const filters = [];
  for (const chunk of splitIntoChunks(people)) {
    const occasions = chunk.flatMap(listOccasions);
    filters.push(createIndexedFilter(occasions, (occasion) => occasion.displayName));
    yield;
  }
  return filters;
}

/** Stops at the chunk that brings the count of matches to `minCount`. */
function filterChunks(chunkFilters, query, minCount) {
  const matches = [];
  for (const filterChunk of chunkFilters) {
    matches.push(...filterChunk(query));
    if (matches.length >= minCount) {
      break;
    }
  }
  return matches;
}

/**
 * Indexes the calendar and the user's people, and yields after each chunk so that the caller can
 * handle input in between. Returns `{ filterHolidays, filterWorldDays, filterOccasions }`.
 * An occasion has a `contactLink` or a `birthday`, and a `nameDayId` that is null for a birthday.
 */
export function* buildSearchIndex({ contactLinks, birthdays, year }) {
  searchNameDays(WARM_UP_QUERY);
  yield;
  searchFeasts(WARM_UP_QUERY);
  yield;
  const occasionFilters = [
    ...(yield* createOccasionFilters(birthdays, listBirthdayOccasions)),
    ...(yield* createOccasionFilters(contactLinks, listContactOccasions)),
  ];
  return {
    filterHolidays: createTitleFilter(listPublicHolidays(year)),
    filterWorldDays: createTitleFilter(listWorldDays(year)),
    filterOccasions: (query, minCount) => filterChunks(occasionFilters, query, minCount),
  };
}
