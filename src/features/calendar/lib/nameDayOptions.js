import { groupBy } from "../../../shared/lib/groupBy";
import { listPrimaryNameDays, listNameDaysOfGroup } from "./nameDays";
import { searchNameDays, suggestNameDays } from "./searchNameDays";

const COMMON_NAME_COUNT = 30;

function listCommonNames() {
  return listPrimaryNameDays()
    .slice(0, COMMON_NAME_COUNT)
    .map((nameDay) => ({ nameDay, matchedName: nameDay.names[0] }));
}

/**
 * Returns `{ nameDay, matchedName }` for every feast of each name that `query` finds or nearly
 * spells. An empty query returns the most common names.
 */
export function listNameDayOptions(query) {
  if (query.trim() === "") {
    return listCommonNames();
  }
  const foundNames = searchNameDays(query);
  const results = foundNames.length > 0 ? foundNames : suggestNameDays(query);
  return [...groupBy(results, ({ nameDay }) => nameDay.nameGroupId)].flatMap(
    ([nameGroupId, [{ matchedName }]]) =>
      listNameDaysOfGroup(nameGroupId).map((nameDay) => ({ nameDay, matchedName })),
  );
}
