import { listDates } from "../../../shared/lib/dates";
import { groupBy } from "../../../shared/lib/groupBy";
import { listPublicHolidaysOnDate } from "../../calendar/lib/holidays";
import { listFeastsOnDate, listNameDaysOnDate } from "../../calendar/lib/nameDays";
import { listWorldDaysOnDate } from "../../calendar/lib/worldDays";
import { createContactCelebrant } from "../../greetings/lib/celebrant";

/**
 * The one answer to "who celebrates on these dates". Returns
 * `{ date, feasts, nameDays, holidays, worldDays, celebrants }` for each day.
 */
export function buildAgenda({ startDate, dayCount, contactLinks }) {
  const linksByNameDayId = groupBy(contactLinks, (link) => link.nameDayId);
  return listDates(startDate, dayCount).map((date) => {
    const nameDays = listNameDaysOnDate(date).filter(({ names }) => names.length > 0);
    return {
      date,
      feasts: listFeastsOnDate(date),
      nameDays,
      holidays: listPublicHolidaysOnDate(date),
      worldDays: listWorldDaysOnDate(date),
      celebrants: nameDays.flatMap((nameDay) =>
        (linksByNameDayId.get(nameDay.id) ?? []).map((link) =>
          createContactCelebrant(link, nameDay, date),
        ),
      ),
    };
  });
}
