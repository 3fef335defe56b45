/** A NameDay is one name group (the variants of one name, of one gender) on one feast. */
import { getYear } from "../../../shared/lib/dates";
import version from "../data/version.json";
import { createNameDays } from "./createNameDays";
import { createDateLookup } from "./dateLookup";
import { getRuleDate } from "./dateRules";
import { compareFeasts } from "./feastPrecedence";
import { FEASTS } from "./feasts";
import { groupBy } from "./groupBy";
import { assertSupportedDate, MAX_YEAR } from "./supportedRange";

export const DATA_VERSION = version.dataVersion;

const allSaintsFeast = FEASTS.find((feast) => feast.id === "all-saints");
const nameDays = createNameDays(FEASTS);
const nameDayById = new Map(nameDays.map((nameDay) => [nameDay.id, nameDay]));
const nameDaysByFeastId = groupBy(nameDays, (nameDay) => nameDay.feastId);
const nameDaysByGroupId = groupBy(nameDays.filter(hasNames), (nameDay) => nameDay.nameGroupId);

const listOccurrencesOnDate = createDateLookup((year) =>
  FEASTS.map((feast) => ({ feast, date: getRuleDate(feast, year) })),
);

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
  return [...nameDays];
}

/** Returns undefined when no NameDay has this `id`. */
export function findNameDay(id) {
  return nameDayById.get(id);
}

/** Returns every feast of one name group, the primary one first. */
export function listNameDaysOfGroup(nameGroupId) {
  return [...(nameDaysByGroupId.get(nameGroupId) ?? [])].sort(compareNameDays);
}

/** Returns `{ id, saint, saintEn }` for each feast on `date`, most important first. */
export function listFeastsOnDate(date) {
  return listOccurrencesOnDate(date)
    .map((occurrence) => occurrence.feast)
    .sort(compareFeasts)
    .map(({ id, saint, saintEn }) => ({ id, saint, saintEn }));
}

/** Orders primary feasts first, then by popularity, with feasts that have no names last. */
export function listNameDaysOnDate(date) {
  return listFeastsOnDate(date)
    .flatMap((feast) => nameDaysByFeastId.get(feast.id))
    .sort(compareNameDays);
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
  return getRuleDate(allSaintsFeast, year);
}
