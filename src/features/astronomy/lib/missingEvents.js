/** Returns "alwaysUp", "alwaysDown", "noRise" or "noSet", or null for a day with both events. */
export function classifyMissingEvents(rise, set, visibleDurationMs) {
  if (rise === null && set === null) {
    return visibleDurationMs > 0 ? "alwaysUp" : "alwaysDown";
  }
  if (rise === null) {
    return "noRise";
  }
  return set === null ? "noSet" : null;
}
