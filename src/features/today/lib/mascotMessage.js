import { formatRelativeDate } from "../../../shared/i18n/formatDate";
import { getStrings } from "../../../shared/i18n/strings";
import { listHeadlineNames } from "./headline";

/**
 * Returns the mascot's `variant` and `text`.
 * It says that nobody celebrates only when `areContactsKnown`.
 */
export function getMascotMessage({ today, nextDays, isLoading, areContactsKnown, language }) {
  const strings = getStrings(language).today;

  if (isLoading) {
    return { variant: "idle", text: strings.loadingMessage };
  }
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
  const names = listHeadlineNames(today, language);
  return { variant: "empty", text: strings.namesMessage(names.map(({ label }) => label)) };
}
