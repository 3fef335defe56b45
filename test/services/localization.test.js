import { clock } from "../../src/services/clock";
import { locale } from "../../src/services/locale";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "Australia/Melbourne" }],
  getLocales: () => [{ languageCode: "de" }, { languageCode: "el" }],
}));

test("takes the time zone from the system calendar", () => {
  expect(clock.getTimeZone()).toBe("Australia/Melbourne");
});

test("lists the device languages in order of preference", () => {
  expect(locale.listLanguageCodes()).toEqual(["de", "el"]);
});
