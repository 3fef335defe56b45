import { listAllNames, listEverydayNames } from "../../agenda/lib/dayNames";

const HEADLINE_NAME_COUNT = 2;

export function listHeadlineNames(day, language) {
  return listEverydayNames(day.nameDays, language).slice(0, HEADLINE_NAME_COUNT);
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
