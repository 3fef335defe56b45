import { getStrings } from "../../../shared/i18n/strings";
import { listAllNames, listEverydayNames } from "../../agenda/lib/dayNames";
import { getSaintLabel } from "../../calendar/lib/labels";

const TOP_NAME_COUNT = 3;

/** Variants fill the top names of a day that has few. Style B also gets the other names. */
function listNames(nameDays, style, language) {
  const everydayNameCount = listEverydayNames(nameDays, language).length;
  const nameCount = style === "B" ? Math.max(TOP_NAME_COUNT, everydayNameCount) : TOP_NAME_COUNT;
  return listAllNames(nameDays, language)
    .slice(0, nameCount)
    .map(({ label }) => label);
}

function listBadges({ day, language, isContactsAccessMissing, isReadError }) {
  const strings = getStrings(language).widget;
  const nameDayCount = day.celebrants.filter(({ nameDay }) => nameDay).length;
  const birthdayCount = day.celebrants.filter(({ isBirthday }) => isBirthday).length;
  const nameDayLabel =
    isContactsAccessMissing && nameDayCount === 0
      ? strings.noContactsAccess
      : strings.nameDayCount(nameDayCount);
  const badges = [
    { label: nameDayLabel, tone: nameDayCount > 0 ? "accent" : "neutral" },
    {
      label: strings.birthdayCount(birthdayCount),
      tone: birthdayCount > 0 ? "birthday" : "neutral",
      icon: "gift",
    },
  ];
  // After a failed read, a count of zero could be false.
  return isReadError ? badges.filter(({ tone }) => tone !== "neutral") : badges;
}

/**
 * Returns what a widget shows for a `day` of `buildAgenda`, as plain data. Other apps can read the
 * widget's image, so it has counts of people and never their names.
 */
export function createWidgetContent(inputs) {
  const { day, style, language } = inputs;
  return {
    style,
    language,
    date: day.date,
    names: listNames(day.nameDays, style, language),
    feastTitle: getSaintLabel(day.feasts[0], language),
    badges: style === "B" ? listBadges(inputs) : [],
  };
}
