/**
 * A result is `{ id, title, subtitle?, date }`. It opens its `dayName` in Name Detail, greets its
 * `celebrant`, or has neither and opens its date.
 */
import { getAnniversaryDate } from "../../../shared/lib/dates";
import { createDayName } from "../../agenda/lib/dayNames";
import {
  createBirthdayCelebrant,
  createNameDayCelebrant,
} from "../../birthdays/lib/birthdayCelebrant";
import { getRuleDate } from "../../calendar/lib/dateRules";
import { listPublicHolidays } from "../../calendar/lib/holidays";
import { getSaintLabel, getTitleLabel } from "../../calendar/lib/labels";
import { findNameDay } from "../../calendar/lib/nameDays";
import { createContactCelebrant, describeOccasion } from "../../greetings/lib/celebrant";
import { formatNameForms } from "./nameLabels";
import { getFeastDate, getOccurrenceDate } from "./occurrenceDate";

const holidaysByYear = new Map();

/** A holiday may be moved from the date of its rule, so the date comes from the list of `year`. */
function getHolidayDate(holiday, year) {
  if (!holidaysByYear.has(year)) {
    holidaysByYear.set(year, listPublicHolidays(year));
  }
  return holidaysByYear.get(year).find(({ id }) => id === holiday.id).date;
}

function createNameResult({ nameDay, matchedName }, period, language) {
  return {
    id: nameDay.id,
    title: formatNameForms(nameDay, language, matchedName),
    subtitle: getSaintLabel(nameDay, language),
    date: getFeastDate(nameDay, period),
    dayName: createDayName(nameDay, language, matchedName),
  };
}

function createCelebrant({ contactLink, birthday, nameDayId }, period) {
  const nameDay = findNameDay(nameDayId);
  if (contactLink) {
    return createContactCelebrant(contactLink, nameDay, getFeastDate(nameDay, period));
  }
  if (nameDay) {
    return createNameDayCelebrant(birthday, nameDay, getFeastDate(nameDay, period));
  }
  const getDateInYear = (year) => getAnniversaryDate(year, birthday.month, birthday.day);
  return createBirthdayCelebrant(birthday, getOccurrenceDate(getDateInYear, period));
}

function createPersonResult(occasion, period, language) {
  const celebrant = createCelebrant(occasion, period);
  return {
    id: `${celebrant.personId}:${celebrant.nameDay?.id}`,
    title: celebrant.displayName,
    subtitle: describeOccasion(celebrant, language),
    date: celebrant.date,
    celebrant,
  };
}

function createHolidayResult(holiday, period, language) {
  const date = getOccurrenceDate((year) => getHolidayDate(holiday, year), period);
  return { id: holiday.id, title: getTitleLabel(holiday, language), date };
}

function createFeastResult(nameDay, period, language) {
  return {
    id: nameDay.feastId,
    title: getSaintLabel(nameDay, language),
    date: getFeastDate(nameDay, period),
  };
}

function createWorldDayResult(worldDay, period, language) {
  const date = getOccurrenceDate((year) => getRuleDate(worldDay, year), period);
  return { id: worldDay.id, title: getTitleLabel(worldDay, language), date };
}

const FACTORY_BY_SECTION_TYPE = {
  popularNames: createNameResult,
  names: createNameResult,
  people: createPersonResult,
  holidays: createHolidayResult,
  feasts: createFeastResult,
  worldDays: createWorldDayResult,
};

export function createSearchResult(sectionType, match, period, language) {
  return FACTORY_BY_SECTION_TYPE[sectionType](match, period, language);
}
