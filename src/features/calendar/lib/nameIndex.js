/**
 * Look-ups over every name, shared by search and contact matching. A name entry is
 * `{ name, spelling, phoneticKey, nameDay }`: one Greek variant and its group's primary NameDay.
 * Every list of entries has the most popular group first.
 */
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { listPhoneticKeys } from "../../../shared/lib/text/phoneticKeys";
import englishNames from "../data/englishNames.json";
import { groupBy } from "./groupBy";
import { listNameDays } from "./nameDays";

let nameIndex = null;

function createNameEntry(name, nameDay) {
  const spelling = normalizeText(name);
  return { name, spelling, phoneticKey: listPhoneticKeys(spelling)[0], nameDay };
}

function buildNameIndex() {
  const entries = listNameDays()
    .filter((nameDay) => nameDay.isPrimary)
    .sort((first, second) => second.popularity - first.popularity)
    .flatMap((nameDay) => nameDay.names.map((name) => createNameEntry(name, nameDay)));
  const entriesBySpelling = groupBy(entries, (entry) => entry.spelling);
  const englishEntries = Object.entries(englishNames).flatMap(([greekName, equivalents]) => {
    const entry = entriesBySpelling.get(normalizeText(greekName))?.[0];
    return entry ? equivalents.map((name) => ({ ...entry, spelling: name.toLowerCase() })) : [];
  });
  return {
    entries,
    englishEntries,
    entriesBySpelling,
    entriesByPhoneticKey: groupBy(entries, (entry) => entry.phoneticKey),
    entriesByEnglishName: groupBy(englishEntries, (entry) => entry.spelling),
  };
}

export function getNameIndex() {
  nameIndex ??= buildNameIndex();
  return nameIndex;
}
