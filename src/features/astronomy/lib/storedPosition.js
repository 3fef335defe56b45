import { defineStoredValue } from "../../../shared/lib/storedValue";

function isPosition(value) {
  return (
    Math.abs(value?.latitude) <= 90 &&
    Number.isFinite(value.longitude) &&
    typeof value.timeZone === "string"
  );
}

/** The last coarse device position, or null. It is a cache, which the next fix overwrites. */
export const storedPosition = defineStoredValue({
  key: "devicePosition",
  formatVersion: 1,
  defaultValue: null,
  isValid: (value) => value === null || isPosition(value),
});

export function isSamePosition(first, second) {
  return ["latitude", "longitude", "timeZone"].every((key) => first?.[key] === second?.[key]);
}
