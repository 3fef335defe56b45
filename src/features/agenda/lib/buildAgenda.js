import { getYear, listDates } from "../../../shared/lib/dates";
import { listPublicHolidaysOnDate } from "../../calendar/lib/holidays";
import { listFeastsOnDate, listNameDaysOnDate } from "../../calendar/lib/nameDays";
import { MAX_YEAR } from "../../calendar/lib/supportedRange";
import { listWorldDaysOnDate } from "../../calendar/lib/worldDays";
import { createCelebrantLookup } from "./celebrantLookup";

/**
 * The one answer to "who celebrates on these dates". Returns
 * `{ date, feasts, nameDays, holidays, worldDays, celebrants }` for each day up to `MAX_YEAR`.
 */
export function buildAgenda({ startDate, dayCount, contactLinks, birthdays }) {
  const listCelebrants = createCelebrantLookup(contactLinks, birthdays);
  return listDates(startDate, dayCount)
    .filter((date) => getYear(date) <= MAX_YEAR)
    .map((date) => {
      const nameDays = listNameDaysOnDate(date).filter(({ names }) => names.length > 0);
      return {
        date,
        feasts: listFeastsOnDate(date),
        nameDays,
        holidays: listPublicHolidaysOnDate(date),
        worldDays: listWorldDaysOnDate(date),
        celebrants: listCelebrants(date, nameDays),
      };
    });
}
