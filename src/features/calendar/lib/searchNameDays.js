import { isWithinEditDistance } from "../../../shared/lib/text/editDistance";
import { listPhoneticKeys } from "../../../shared/lib/text/phoneticKeys";
import { listQueryTerms, splitIntoNormalizedWords } from "../../../shared/lib/text/searchTerms";
import { createTextFilter } from "../../../shared/lib/text/textFilter";
import { groupBy } from "../../../shared/lib/groupBy";
import { listNameDays } from "./nameDays";
import { getNameIndex } from "./nameIndex";

const MAX_RESULT_COUNT = 50;
const MAX_SUGGESTION_COUNT = 5;

let filterEntries = null;
let filterFeasts = null;

function createResults(entries, maxCount) {
  return [...groupBy(entries, (entry) => entry.nameDay).values()]
    .slice(0, maxCount)
    .map(([entry]) => ({ nameDay: entry.nameDay, matchedName: entry.name }));
}

export function searchNameDays(query) {
  const [word] = splitIntoNormalizedWords(query);
  if (!word) {
    return [];
  }
  const { entries, englishEntries } = getNameIndex();
  filterEntries ??= createTextFilter([...entries, ...englishEntries], (entry) => entry.spelling);
  const terms = listQueryTerms(word);
  const matches = filterEntries(word);
  const exactMatches = matches.filter(
    (entry) => terms.includes(entry.spelling) || terms.includes(entry.phoneticKey),
  );
  return createResults([...exactMatches, ...matches], MAX_RESULT_COUNT);
}

export function searchFeasts(query) {
  filterFeasts ??= createTextFilter(
    [...groupBy(listNameDays(), (nameDay) => nameDay.feastId).values()].map(([nameDay]) => nameDay),
    (nameDay) => `${nameDay.saint} ${nameDay.saintEn}`,
  );
  return splitIntoNormalizedWords(query).length === 0
    ? []
    : filterFeasts(query).slice(0, MAX_RESULT_COUNT);
}

export function suggestNameDays(query) {
  const [word] = splitIntoNormalizedWords(query);
  if (!word) {
    return [];
  }
  const [key] = listPhoneticKeys(word);
  const entries = getNameIndex().entries.filter((entry) =>
    isWithinEditDistance(key, entry.phoneticKey, 1),
  );
  return createResults(entries, MAX_SUGGESTION_COUNT);
}
