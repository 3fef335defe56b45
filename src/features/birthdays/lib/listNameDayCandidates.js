import { findNameDay } from "../../calendar/lib/nameDays";
import { matchContact } from "../../contacts/lib/matchContact";

const MAX_SUGGESTION_COUNT = 3;

/** Returns the NameDays that `name` can stand for, best first. `options` go to `matchContact`. */
export function listNameDayCandidates(name, options) {
  const { nameDayId, candidateIds } = matchContact({ givenName: name }, options);
  const ids = nameDayId ? [nameDayId] : candidateIds.slice(0, MAX_SUGGESTION_COUNT);
  return ids.map(findNameDay);
}
