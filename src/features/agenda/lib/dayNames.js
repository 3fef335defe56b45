import { groupBy } from "../../../shared/lib/groupBy";
import { getNameLabel } from "../../calendar/lib/labels";

/** Returns `{ nameDay, label }` for the everyday form of each name, without repeated labels. */
export function listEverydayNames(nameDays, language) {
  return removeRepeatedLabels(
    nameDays.map((nameDay) => ({ nameDay, label: getNameLabel(nameDay, language) })),
  );
}

/** Returns the everyday forms, then the other variants of the names whose primary feast this is. */
export function listAllNames(nameDays, language) {
  const variants = nameDays
    .filter(({ isPrimary }) => isPrimary)
    .flatMap((nameDay) =>
      nameDay.names.map((name) => ({ nameDay, label: getNameLabel(nameDay, language, name) })),
    );
  return removeRepeatedLabels([...listEverydayNames(nameDays, language), ...variants]);
}

/** Returns the first `nameCount` everyday forms as text, such as «Θανάσης, Αθανασία». */
export function formatLeadingNames(nameDays, nameCount, language) {
  return listEverydayNames(nameDays, language)
    .slice(0, nameCount)
    .map(({ label }) => label)
    .join(", ");
}

function removeRepeatedLabels(names) {
  return [...groupBy(names, ({ label }) => label).values()].map(([firstName]) => firstName);
}
