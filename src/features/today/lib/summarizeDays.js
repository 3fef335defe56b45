import { getStrings } from "../../../shared/i18n/strings";
import { formatLeadingNames } from "../../agenda/lib/dayNames";

const NAME_COUNT = 3;

/** Returns the most common names of `days` and the number of celebrants, as one line. */
export function summarizeDays(days, language) {
  const nameDays = days
    .flatMap((day) => day.nameDays.filter(({ isPrimary }) => isPrimary))
    .sort((first, second) => second.popularity - first.popularity);
  const names = formatLeadingNames(nameDays, NAME_COUNT, language);
  const personIds = new Set(days.flatMap((day) => day.celebrants.map(({ personId }) => personId)));
  return personIds.size > 0
    ? `${names} · ${getStrings(language).today.celebrantCount(personIds.size)}`
    : names;
}
