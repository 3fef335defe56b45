/** A clock that starts at `now` and runs with the real or the Jest timers. */
export function createFakeClock({ now = new Date(), timeZone }) {
  let offsetMs = now.getTime() - Date.now();
  let currentTimeZone = timeZone;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => currentTimeZone,
    setNow(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },
  };
}
