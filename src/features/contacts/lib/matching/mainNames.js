import { getNameIndex, isMainName } from "../../../calendar/lib/nameIndex";

/** Returns the entry of the most popular main name with `phoneticKey`, or undefined. */
export function findMainName(phoneticKey) {
  return getNameIndex().entriesByPhoneticKey.get(phoneticKey)?.find(isMainName);
}
