import { getYear } from "../../../shared/lib/dates";
import { groupBy } from "../../../shared/lib/groupBy";
import { assertSupportedDate } from "./supportedRange";

/**
 * Returns a function that lists the records on one date. `listRecordsOfYear(year)` returns
 * records that have a `date`, and is called once for each year that is looked up.
 */
export function createDateLookup(listRecordsOfYear) {
  const indexByYear = new Map();

  return function listRecordsOnDate(date) {
    assertSupportedDate(date);
    const year = getYear(date);
    if (!indexByYear.has(year)) {
      const recordsByDate = groupBy(listRecordsOfYear(year), (record) => record.date);
      indexByYear.set(year, recordsByDate);
    }
    return [...(indexByYear.get(year).get(date) ?? [])];
  };
}
