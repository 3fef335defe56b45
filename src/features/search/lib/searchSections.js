import { getAnniversaryDate } from "../../../shared/lib/dates";
import { listQueryWords } from "../../../shared/lib/text/textIndex";
import { compareByDate } from "../../calendar/lib/compareByDate";
import { listFeastsOnDate, listNameDays, listNameDaysOnDate } from "../../calendar/lib/nameDays";
import { searchFeasts, searchNameDays } from "../../calendar/lib/searchNameDays";
import { getFeastDate, getOccurrenceDate } from "./occurrenceDate";

const MIN_POPULAR_NAME_POPULARITY = 85;

/**
 * Returns `{ type, matches }` for each kind of result that `query` finds, in display order.
 * The search of the user's people may stop once it has `minPeopleCount` matches.
 */
export function listSearchSections(query, searchIndex, minPeopleCount) {
  const wordCount = listQueryWords(query).length;
  if (wordCount === 0) {
    return [];
  }
  const nameSection = { type: "names", matches: searchNameDays(query) };
  const otherSections = [
    { type: "people", matches: searchIndex.findOccasions(query, minPeopleCount) },
    { type: "holidays", matches: searchIndex.findHolidays(query) },
    { type: "feasts", matches: searchFeasts(query) },
    { type: "worldDays", matches: searchIndex.findWorldDays(query) },
  ];
  // A name matches one word of a query such as «Μεγάλη Παρασκευή», and the rest match every word.
  const sections =
    wordCount === 1 ? [nameSection, ...otherSections] : [...otherSections, nameSection];
  return sections.filter(({ matches }) => matches.length > 0);
}

/** The sections for a typed date: the names and feasts of that day in `period`. */
export function listDateSections({ day, month }, period) {
  const date = getOccurrenceDate((year) => getAnniversaryDate(year, month, day), period);
  const nameDays = listNameDaysOnDate(date);
  const names = nameDays
    .filter((nameDay) => nameDay.names.length > 0)
    .map((nameDay) => ({ nameDay, matchedName: nameDay.names[0] }));
  const feasts = listFeastsOnDate(date).map(({ id }) =>
    nameDays.find(({ feastId }) => feastId === id),
  );
  return [
    { type: "names", matches: names },
    { type: "feasts", matches: feasts },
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
