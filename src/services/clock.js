import { getCalendars } from "expo-localization";

const FIXED_OFFSET_PATTERN = /^GMT([+-])0?(\d+):00$/;

/** Android can report "GMT+02:00", which `Intl` rejects. Its IANA name has the opposite sign. */
function getIanaName(timeZone) {
  return timeZone.replace(
    FIXED_OFFSET_PATTERN,
    (_match, sign, hours) => `Etc/GMT${sign === "+" ? "-" : "+"}${hours}`,
  );
}

export const clock = {
  getNow: () => new Date(),
  // Hermes keeps the previous zone in `Date` and `Intl` until the app restarts.
  getTimeZone: () => getIanaName(getCalendars()[0].timeZone),
};
