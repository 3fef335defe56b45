import { formatRelativeDate } from "../../../shared/i18n/formatDate";
import { getStrings } from "../../../shared/i18n/strings";
import { listEverydayNames } from "../../agenda/lib/dayNames";

const SUGGESTED_NAME_COUNT = 2;

/**
 * Returns the mascot's `variant` and `text` for an agenda that starts today.
 * It says that nobody celebrates only when `areContactsKnown`.
 */
export function getMascotMessage({ days, areContactsKnown, language }) {
  const strings = getStrings(language).today;
  const [today, ...nextDays] = days;

  if (today.celebrants.length > 0) {
    return { variant: "celebration", text: strings.celebrantMessage(today.celebrants.length) };
  }
  if (areContactsKnown) {
    const nextDay = nextDays.find(({ celebrants }) => celebrants.length > 0);
    const text = nextDay
      ? strings.nextCelebrationMessage(formatRelativeDate(nextDay.date, today.date, language))
      : strings.noCelebrantMessage;
    return { variant: "idle", text };
  }
  if (today.nameDays.length === 0) {
    return { variant: "idle", text: strings.noNamesMessage };
  }
  const names = listEverydayNames(today.nameDays, language).slice(0, SUGGESTED_NAME_COUNT);
  return { variant: "empty", text: strings.namesMessage(names.map(({ label }) => label)) };
}
