import { getNameIndex, isMainName } from "../../../calendar/lib/nameIndex";

// A rule that is applied to less popular names finds more ordinary words than people.
const MIN_POPULARITY = 50;

let popularNames = null;

/** Tells whether the rules for derived forms and loose spellings apply to `entry`. */
export function isPopularName(entry) {
  return entry.nameDay.popularity >= MIN_POPULARITY && isMainName(entry);
}

export function listPopularNames() {
  popularNames ??= getNameIndex().entries.filter(isPopularName);
  return popularNames;
}

export function findPopularName(phoneticKey) {
  return getNameIndex().entriesByPhoneticKey.get(phoneticKey)?.find(isPopularName);
}
