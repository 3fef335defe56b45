import { yieldToEventLoop } from "../../../shared/lib/chunks";
import { groupBy } from "../../../shared/lib/groupBy";
import { isWithinEditDistance } from "../../../shared/lib/text/editDistance";
import { getPhoneticKey, listPhoneticKeys } from "../../../shared/lib/text/phoneticKeys";
import { createTextIndex, listQueryWords } from "../../../shared/lib/text/textIndex";
import { listNameDays } from "./nameDays";
import { getNameIndex, isMainName } from "./nameIndex";

const MAX_RESULT_COUNT = 50;
const MAX_SUGGESTION_COUNT = 5;
// A shorter prefix would put Κώστας (Gus) among the names in G.
const MIN_ENGLISH_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
// People name a feast in the genitive («του Αγίου Δημητρίου»), and titles are in the nominative.
const GENITIVE_ARTICLES = ["του", "τησ", "των"];
const GENITIVE_ENDING_PATTERN = /(...)(?:ου|ασ|ησ|ων|ou)$/;

let spellingIndex = null;
let feastIndex = null;

function getSpellingIndex() {
  spellingIndex ??= createTextIndex(getNameIndex().entries, (entry) => entry.spelling);
  return spellingIndex;
}

function getFeastIndex() {
  feastIndex ??= createTextIndex(listFeastNameDays(), getFeastText);
  return feastIndex;
}

/** Builds the indexes in the background, so that the first keystroke does not have to. */
export async function prepareCalendarSearch() {
  await yieldToEventLoop();
  await getSpellingIndex().prepareTerms();
  await getFeastIndex().prepareTerms();
}

/** Keeps the first entry of each name group. */
function createResults(entries, maxCount) {
  return [...groupBy(entries, (entry) => entry.nameDay).values()]
    .slice(0, maxCount)
    .map(([entry]) => ({ nameDay: entry.nameDay, matchedName: entry.name }));
}

function sortByPopularity(entries) {
  return entries.sort((first, second) => second.nameDay.popularity - first.nameDay.popularity);
}

function listExactMatches(word) {
  const { entriesBySpelling, entriesByEnglishName, entriesByLatinName, entriesByPhoneticKey } =
    getNameIndex();
  return [
    entriesBySpelling.get(word),
    entriesByEnglishName.get(word),
    ...listPhoneticKeys(word).map((key) => entriesByPhoneticKey.get(key)),
    entriesByLatinName.get(word),
  ].flatMap((entries = []) => sortByPopularity([...entries]));
}

function listEnglishPrefixMatches(word) {
  if (word.length < MIN_ENGLISH_PREFIX_LENGTH) {
    return [];
  }
  const { entriesByEnglishName } = getNameIndex();
  return [...entriesByEnglishName.keys()]
    .filter((name) => name.startsWith(word))
    .flatMap((name) => entriesByEnglishName.get(name));
}

function listPrefixMatches(word) {
  const matches = sortByPopularity(
    getSpellingIndex().findItems(word).concat(listEnglishPrefixMatches(word)),
  );
  // «μπ» lists Μπάμπης before Μπίλης, a minor variant of a more popular name.
  const mainMatches = matches.filter(isMainName);
  // «ε» lists Ελένη before Αικατερίνη, which only sounds as if it began so.
  return mainMatches
    .filter((entry) => entry.spelling.startsWith(word))
    .concat(mainMatches, matches);
}

/**
 * Returns `{ nameDay, matchedName }` for each name group that `query` finds in Greek, Greeklish or
 * English: exact matches, then prefix matches, each by popularity. Of several words ("St George"),
 * those that are whole names count, or else the last one.
 */
export function searchNameDays(query) {
  const words = listQueryWords(query);
  const exactMatches = words.flatMap(listExactMatches);
  const includesPrefixes = words.length === 1 || (words.length > 1 && exactMatches.length === 0);
  const prefixMatches = includesPrefixes ? listPrefixMatches(words.at(-1)) : [];
  return createResults(exactMatches.concat(prefixMatches), MAX_RESULT_COUNT);
}

/** Returns the leading NameDay of each feast, with the feasts of popular names first. */
function listFeastNameDays() {
  const nameDays = listNameDays().sort(
    (first, second) =>
      Number(second.isPrimary) - Number(first.isPrimary) || second.popularity - first.popularity,
  );
  return [...groupBy(nameDays, (nameDay) => nameDay.feastId).values()].map(([nameDay]) => nameDay);
}

/** English titles say "St" and "Sts", and a query may spell them out. */
function getFeastText({ saint, saintEn }) {
  return `${saint} ${saintEn.replace(/\bSts?\b/, "$& Saints")}`;
}

/** Returns one NameDay for each feast whose Greek or English title has every word of `query`. */
export function searchFeasts(query) {
  const stems = listQueryWords(query)
    .filter((word) => !GENITIVE_ARTICLES.includes(word))
    .map((word) => word.replace(GENITIVE_ENDING_PATTERN, "$1"));
  if (stems.length === 0) {
    return [];
  }
  return getFeastIndex().findItems(stems.join(" "), MAX_RESULT_COUNT);
}

/** A main name may be two edits away, or differ in its first sound. Any other name is one away. */
function isNearSpelling(key, entry) {
  if (entry.phoneticKey[0] !== key[0]) {
    return isMainName(entry) && isWithinEditDistance(key, entry.phoneticKey, 1);
  }
  const maxEditCount = isMainName(entry) && key.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return isWithinEditDistance(key, entry.phoneticKey, maxEditCount);
}

/** Returns a few results, shaped like those of `searchNameDays`, that sound nearly like `query`. */
export function suggestNameDays(query) {
  const key = getPhoneticKey(listQueryWords(query)[0] ?? "");
  if (key.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return [];
  }
  const nearEntries = getNameIndex().entries.filter((entry) => isNearSpelling(key, entry));
  const nearestEntries = nearEntries.filter((entry) =>
    isWithinEditDistance(key, entry.phoneticKey, 1),
  );
  return createResults(nearestEntries.concat(nearEntries), MAX_SUGGESTION_COUNT);
}
