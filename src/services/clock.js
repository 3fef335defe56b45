import { getCalendars } from "expo-localization";

export const clock = {
  getNow: () => new Date(),
  // Hermes keeps the previous zone in `Date` and `Intl` until the app restarts.
  getTimeZone: () => getCalendars()[0].timeZone,
};
