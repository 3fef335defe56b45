/** The native pickers take an instant. A fixed zone keeps clock and zone changes out of it. */
export const PICKER_TIME_ZONE = "GMT";
const PICKER_DATE = "2000-01-01";

export function convertTimeToInstant(time) {
  return new Date(`${PICKER_DATE}T${time}:00Z`);
}

export function convertInstantToTime(instant) {
  return instant.toISOString().slice(11, 16);
}
