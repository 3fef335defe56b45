import { getNameLabel } from "../../calendar/lib/labels";

/** Returns «Γιώργος», or in English both forms: "Giorgos · Γιώργος". */
export function formatNameForms(nameDay, language, greekName) {
  const label = getNameLabel(nameDay, language, greekName);
  return label === greekName ? label : `${label} · ${greekName}`;
}
