import { compareText } from "../../../shared/lib/sorting";

/** Orders records by their `date`, earliest first. */
export function compareByDate(first, second) {
  return compareText(first.date, second.date);
}
