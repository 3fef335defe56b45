/**
 * Look-ups over every name, shared by search and contact matching and built on first use.
 * A name entry is `{ name, spelling, phoneticKey, variantIndex, nameDay }`: one Greek variant, its
 * position in its group, and the group's primary NameDay. `entries` is in order of popularity.
 */
import { groupBy } from "../../../shared/lib/groupBy";
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { getPhoneticKey } from "../../../shared/lib/text/phoneticKeys";
import englishNames from "../data/englishNames.json";
import { listPrimaryNameDays } from "./nameDays";

const MIN_COMMON_POPULARITY = 20;
// The everyday form, the formal form and the usual short form.
const MAIN_VARIANT_COUNT = 3;

let nameIndex = null;

export function isRareName(entry) {
  return entry.nameDay.popularity < MIN_COMMON_POPULARITY;
}

/** Tells whether `entry` is one of the main variants of a name that is not rare. */
export function isMainName(entry) {
  return entry.variantIndex < MAIN_VARIANT_COUNT && !isRareName(entry);
}

function createNameEntries(nameDay) {
  return nameDay.names.map((name, variantIndex) => {
    const spelling = normalizeText(name);
    return { name, spelling, phoneticKey: getPhoneticKey(spelling), variantIndex, nameDay };
  });
}

function indexEnglishNames(entriesBySpelling) {
  const entriesByEnglishName = new Map();
  for (const [greekName, equivalents] of Object.entries(englishNames)) {
    const entries = entriesBySpelling.get(normalizeText(greekName));
    if (entries === undefined) {
      throw new Error(`englishNames.json has "${greekName}", which is not in any name group`);
    }
    for (const spelling of equivalents.map(normalizeText)) {
      entriesByEnglishName.set(
        spelling,
        entriesByEnglishName.get(spelling)?.concat(entries) ?? entries,
      );
    }
  }
  return entriesByEnglishName;
}

/** Serves the few `latinNames` that no rule derives. Each stands for its group's everyday form. */
function indexLatinNames(entries) {
  const entriesByLatinName = new Map();
  for (const entry of entries.filter(({ variantIndex }) => variantIndex === 0).reverse()) {
    entry.nameDay.latinNames.forEach((name) => entriesByLatinName.set(name.toLowerCase(), [entry]));
  }
  return entriesByLatinName;
}

function buildNameIndex() {
  const entries = listPrimaryNameDays().flatMap(createNameEntries);
  const entriesBySpelling = groupBy(entries, (entry) => entry.spelling);
  return {
    entries,
    entriesBySpelling,
    entriesByPhoneticKey: groupBy(entries, (entry) => entry.phoneticKey),
    entriesByEnglishName: indexEnglishNames(entriesBySpelling),
    entriesByLatinName: indexLatinNames(entries),
  };
}

export function getNameIndex() {
  nameIndex ??= buildNameIndex();
  return nameIndex;
}
