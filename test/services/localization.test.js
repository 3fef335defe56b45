import { getCalendars } from "expo-localization";

import { clock } from "../../src/services/clock";
import { locale } from "../../src/services/locale";

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ timeZone: "Australia/Melbourne" }]),
  getLocales: () => [{ languageCode: "de" }, { languageCode: "el" }],
}));

test("takes the time zone from the system calendar", () => {
  expect(clock.getTimeZone()).toBe("Australia/Melbourne");
});

test("gives a fixed offset its IANA name", () => {
  getCalendars.mockReturnValueOnce([{ timeZone: "GMT+02:00" }]);
  expect(clock.getTimeZone()).toBe("Etc/GMT-2");
});

test("lists the device languages in order of preference", () => {
  expect(locale.listLanguageCodes()).toEqual(["de", "el"]);
});
