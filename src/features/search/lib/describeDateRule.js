import { getStrings } from "../../../shared/i18n/strings";

/** Returns one line that explains the date of a movable feast, or null for a fixed one. */
export function describeDateRule({ rule, offset, specialKey }, language) {
  const { calendar } = getStrings(language);
  if (rule === "fixed") {
    return null;
  }
  if (rule === "special") {
    return calendar.specialRules[specialKey];
  }
  if (offset === 0) {
    return calendar.onEaster;
  }
  return offset < 0 ? calendar.beforeEaster(-offset) : calendar.afterEaster(offset);
}
