import { removeAccents } from "./text/normalizeText";

/** Returns the first letter or digit of the first two words. Greek capitals take no accent. */
export function getInitials(displayName) {
  const initials = displayName.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return removeAccents(initials.slice(0, 2).join("")).toUpperCase();
}
