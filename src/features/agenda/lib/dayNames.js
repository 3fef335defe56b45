import { groupBy } from "../../../shared/lib/groupBy";
import { getNameLabel } from "../../calendar/lib/labels";

/** Returns `{ nameDay, name, label }`, where `name` is the Greek variant that `label` shows. */
export function createDayName(nameDay, language, name = nameDay.names[0]) {
  return { nameDay, name, label: getNameLabel(nameDay, language, name) };
}

/** Returns the everyday form of each name, without repeated labels. */
export function listEverydayNames(nameDays, language) {
  return removeRepeatedLabels(nameDays.map((nameDay) => createDayName(nameDay, language)));
}

/** Returns the everyday forms, then the other variants of the names whose primary feast this is. */
export function listAllNames(nameDays, language) {
  const variants = nameDays
    .filter(({ isPrimary }) => isPrimary)
    .flatMap((nameDay) => nameDay.names.map((name) => createDayName(nameDay, language, name)));
  return removeRepeatedLabels([...listEverydayNames(nameDays, language), ...variants]);
}

/** Returns the first `nameCount` everyday forms as text, such as «Θανάσης, Αθανασία». */
export function formatLeadingNames(nameDays, nameCount, language) {
  return listEverydayNames(nameDays, language)
    .slice(0, nameCount)
    .map(({ label }) => label)
    .join(", ");
}

export function removeRepeatedLabels(names) {
  return [...groupBy(names, ({ label }) => label).values()].map(([firstName]) => firstName);
}
