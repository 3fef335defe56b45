import { listQueryWords } from "../../../shared/lib/text/textFilter";
import { compareByDate } from "../../calendar/lib/compareByDate";
import { listNameDays } from "../../calendar/lib/nameDays";
import { searchFeasts, searchNameDays } from "../../calendar/lib/searchNameDays";
import { getFeastDate } from "./occurrenceDate";

const MIN_POPULAR_NAME_POPULARITY = 85;

/** Returns `{ type, matches }` for each kind of result that `query` finds, in display order. */
export function listSearchSections(query, searchIndex) {
  if (listQueryWords(query).length === 0) {
    return [];
  }
  return [
    { type: "names", matches: searchNameDays(query) },
    { type: "people", matches: searchIndex.filterOccasions(query) },
    { type: "holidays", matches: searchIndex.filterHolidays(query) },
    { type: "feasts", matches: searchFeasts(query) },
    { type: "worldDays", matches: searchIndex.filterWorldDays(query) },
  ].filter(({ matches }) => matches.length > 0);
}

/** The section for an empty query: the most common names, by their date in `period`. */
export function createPopularNamesSection(period) {
  const matches = listNameDays()
    .filter(({ isPrimary, popularity }) => isPrimary && popularity >= MIN_POPULAR_NAME_POPULARITY)
    .map((nameDay) => ({
      nameDay,
      matchedName: nameDay.names[0],
      date: getFeastDate(nameDay, period),
    }))
    .sort(compareByDate);
  return { type: "popularNames", matches };
}
