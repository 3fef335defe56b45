/** A NameDay is one name group (the variants of one name, of one gender) on one feast. */
import { getYear } from "../../../shared/lib/dates";
import { groupBy } from "../../../shared/lib/groupBy";
import version from "../data/version.json";
import { createNameDays } from "./createNameDays";
import { createDateLookup } from "./dateLookup";
import { getRuleDate } from "./dateRules";
import { compareFeasts } from "./feastPrecedence";
import { FEASTS } from "./feasts";
import { assertSupportedDate, MAX_YEAR } from "./supportedRange";

export const DATA_VERSION = version.dataVersion;

const feastById = indexById(FEASTS);
const nameGroupById = indexById(FEASTS.flatMap((feast) => feast.nameGroups ?? []));

// NameDays are created on first use, because the first screen needs only those of a few feasts.
const nameDaysByFeast = new Map();
let nameDaysByGroupId;

const listOccurrencesOnDate = createDateLookup((year) =>
  FEASTS.map((feast) => ({ feast, date: getRuleDate(feast, year) })),
);

function indexById(records) {
  const recordById = new Map();
  records.forEach((record) => recordById.set(record.id, record));
  return recordById;
}

function listNameDaysOfFeast(feast) {
  if (!nameDaysByFeast.has(feast)) {
    nameDaysByFeast.set(feast, createNameDays(feast, nameGroupById));
  }
  return nameDaysByFeast.get(feast);
}

function listSortedFeasts(date) {
  return listOccurrencesOnDate(date)
    .map((occurrence) => occurrence.feast)
    .sort(compareFeasts);
}

function hasNames(nameDay) {
  return nameDay.names.length > 0;
}

function compareNameDays(first, second) {
  return (
    Number(second.isPrimary) - Number(first.isPrimary) ||
    Number(hasNames(second)) - Number(hasNames(first)) ||
    second.popularity - first.popularity
  );
}

export function listNameDays() {
  return FEASTS.flatMap(listNameDaysOfFeast);
}

/** Returns the primary NameDay of each name group, most popular first. */
export function listPrimaryNameDays() {
  return listNameDays()
    .filter((nameDay) => nameDay.isPrimary)
    .sort((first, second) => second.popularity - first.popularity);
}

/** Returns undefined when no NameDay has this `id`. */
export function findNameDay(id) {
  const feast = feastById.get(id?.split(".").pop());
  return feast && listNameDaysOfFeast(feast).find((nameDay) => nameDay.id === id);
}

/** Returns every feast of one name group, the primary one first. */
export function listNameDaysOfGroup(nameGroupId) {
  nameDaysByGroupId ??= groupBy(listNameDays().filter(hasNames), (nameDay) => nameDay.nameGroupId);
  return [...(nameDaysByGroupId.get(nameGroupId) ?? [])].sort(compareNameDays);
}

/** Returns `{ id, saint, saintEn }` for each feast on `date`, most important first. */
export function listFeastsOnDate(date) {
  return listSortedFeasts(date).map(({ id, saint, saintEn }) => ({ id, saint, saintEn }));
}

/** Orders primary feasts first, then by popularity, with feasts that have no names last. */
export function listNameDaysOnDate(date) {
  return listSortedFeasts(date).flatMap(listNameDaysOfFeast).sort(compareNameDays);
}

export function getNameDayDate(nameDay, year) {
  return getRuleDate(nameDay, year);
}

/** Returns the first date on or after `currentDate`, or null when that is after `MAX_YEAR`. */
export function getNextNameDayDate(nameDay, currentDate) {
  assertSupportedDate(currentDate);
  const currentYear = getYear(currentDate);
  const date = getRuleDate(nameDay, currentYear);
  if (date >= currentDate) {
    return date;
  }
  return currentYear < MAX_YEAR ? getRuleDate(nameDay, currentYear + 1) : null;
}

/** Returns the date of All Saints, the feast of every name that has no saint. */
export function getAllSaintsDate(year) {
  return getRuleDate(feastById.get("all-saints"), year);
}
