import { formatShortDayMonth } from "../../../shared/i18n/formatDate";
import { getStrings } from "../../../shared/i18n/strings";
import { getNameLabel, getSaintLabel } from "../../calendar/lib/labels";
import { findNameDay, getNextNameDayDate } from "../../calendar/lib/nameDays";
import { listNameDayIds } from "./contactLinks";

/** Returns text such as "Maria · 15 Aug, 21 Nov". */
export function describeNameDays(nameDays, currentDate, language) {
  const names = nameDays.map(
    (nameDay) => getNameLabel(nameDay, language) ?? getSaintLabel(nameDay, language),
  );
  const dates = nameDays
    .flatMap((nameDay) => getNextNameDayDate(nameDay, currentDate) ?? [])
    .map((date) => formatShortDayMonth(date, language));
  return [names, dates]
    .map((labels) => [...new Set(labels)].join(", "))
    .filter(Boolean)
    .join(" · ");
}

/** Returns the line under a contact's name. `candidateIds` are given for an undecided name. */
export function describeLink({ link, candidateIds, currentDate, language }) {
  const { contacts } = getStrings(language);
  if (link.ignored) {
    return contacts.ignoredContact;
  }
  if (link.nameDayId === null) {
    return candidateIds ? contacts.whichName : contacts.unmatched;
  }
  const description = describeNameDays(
    listNameDayIds(link).map(findNameDay),
    currentDate,
    language,
  );
  return link.source === "manual" ? `${description} · ${contacts.manualChoice}` : description;
}
