import { countDaysBetween, getAnniversaryDate, getYear } from "../../../shared/lib/dates";
import { getAge } from "./birthdayCelebrant";

/** Returns the first date of `birthday` that is neither before `currentDate` nor before birth. */
export function getNextBirthdayDate({ day, month, year }, currentDate) {
  const firstYear = Math.max(getYear(currentDate), year ?? 0);
  const date = getAnniversaryDate(firstYear, month, day);
  return date >= currentDate ? date : getAnniversaryDate(firstYear + 1, month, day);
}

/** Returns `{ date, daysLeft, age }`. `age` is reached on `date`, and is null without a year. */
export function getNextBirthday(birthday, currentDate) {
  const date = getNextBirthdayDate(birthday, currentDate);
  return { date, daysLeft: countDaysBetween(currentDate, date), age: getAge(birthday, date) };
}
