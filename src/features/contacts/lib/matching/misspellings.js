import { isWithinEditDistance } from "../../../../shared/lib/text/editDistance";
import { listSimilarNames } from "./similarNames";

// Shorter or rarer names are one edit away from too many words and surnames.
const MIN_NAME_LENGTH = 7;
const MIN_POPULARITY = 70;

/** Returns the entry of the popular name that is one typing slip away: "Dimtris". */
export function findMisspelledName(phoneticKey) {
  for (const entry of listSimilarNames(phoneticKey)) {
    if (entry.nameDay.popularity < MIN_POPULARITY) {
      break;
    }
    if (
      entry.phoneticKey.length >= MIN_NAME_LENGTH &&
      isWithinEditDistance(phoneticKey, entry.phoneticKey, 1)
    ) {
      return entry;
    }
  }
  return undefined;
}
