import { groupBy } from "../../../../shared/lib/groupBy";
import { getNameIndex } from "../../../calendar/lib/nameIndex";

let entriesByOuterSounds = null;

function getOuterSounds(phoneticKey) {
  return phoneticKey[0] + phoneticKey.slice(-2);
}

/** Returns the everyday and formal names with the first and last two sounds of `phoneticKey`. */
export function listSimilarNames(phoneticKey) {
  entriesByOuterSounds ??= groupBy(
    getNameIndex().entries.filter((entry) => entry.variantIndex <= 1),
    (entry) => getOuterSounds(entry.phoneticKey),
  );
  return entriesByOuterSounds.get(getOuterSounds(phoneticKey)) ?? [];
}
