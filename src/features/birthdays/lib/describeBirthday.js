import { getStrings } from "../../../shared/i18n/strings";

/** Returns text such as "Fri 22 Jan · turns 81", or `dateLabel` alone when no `age` is reached. */
export function describeBirthday(dateLabel, age, language) {
  return age ? `${dateLabel} · ${getStrings(language).greetings.occasions.turns(age)}` : dateLabel;
}
