import { countDaysBetween } from "../../../shared/lib/dates";
import { groupBy } from "../../../shared/lib/groupBy";
import { sortByKey } from "../../../shared/lib/sorting";
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { getNextBirthdayDate } from "./nextBirthday";

function sortByFavoriteAndName(birthdays) {
  return sortByKey(
    birthdays,
    ({ isFavorite, name }) => `${isFavorite ? 0 : 1}${normalizeText(name)}`,
  );
}

/** Returns `{ birthday, date, daysLeft }` for each of `birthdays`, soonest first. */
export function listUpcomingBirthdays(birthdays, currentDate) {
  const birthdaysByDate = groupBy(birthdays, (birthday) =>
    getNextBirthdayDate(birthday, currentDate),
  );
  return [...birthdaysByDate.keys()].sort().flatMap((date) => {
    const daysLeft = countDaysBetween(currentDate, date);
    return sortByFavoriteAndName(birthdaysByDate.get(date)).map((birthday) => ({
      birthday,
      date,
      daysLeft,
    }));
  });
}
