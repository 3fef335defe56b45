const MAX_NAME_LENGTH = 60;
const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Bounds a stored copy of `displayName`, since Android cannot read back a value above 2 MB. */
export function truncateName(displayName) {
  return displayName.length > MAX_NAME_LENGTH
    ? displayName.slice(0, MAX_NAME_LENGTH).replace(SPLIT_SURROGATE_PATTERN, "")
    : displayName;
}
