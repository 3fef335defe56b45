import { listAllNames, listEverydayNames } from "../../agenda/lib/dayNames";

const HEADLINE_NAME_COUNT = 2;

/** Returns the leading names of `day`. Secondary feasts lead only on a day with no primary one. */
export function listHeadlineNames(day, language) {
  const primaryNameDays = day.nameDays.filter(({ isPrimary }) => isPrimary);
  const nameDays = primaryNameDays.length > 0 ? primaryNameDays : day.nameDays;
  return listEverydayNames(nameDays, language).slice(0, HEADLINE_NAME_COUNT);
}

/** Returns the headline `names`, the `otherNames`, and the `feasts` to show before expanding. */
export function getHeadline(day, language) {
  const names = listHeadlineNames(day, language);
  const labels = names.map(({ label }) => label);
  const feastIds = [day.feasts[0].id, ...names.map(({ nameDay }) => nameDay.feastId)];
  return {
    names,
    otherNames: listAllNames(day.nameDays, language).filter(({ label }) => !labels.includes(label)),
    feasts: day.feasts.filter(({ id }) => feastIds.includes(id)),
  };
}
