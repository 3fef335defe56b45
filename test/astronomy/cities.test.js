import {
  createCityFilter,
  createCitySettings,
  getCityLabel,
} from "../../src/features/astronomy/lib/cities";
import { getSunTimes } from "../../src/features/astronomy/lib/sun";
import { DEFAULT_SETTINGS } from "../../src/shared/settings/defaultSettings";
import { createDay } from "./days";

const filterCities = createCityFilter("el");
const cities = filterCities("");

function getSolarNoonOffsetHours(city) {
  const day = createDay("2027-04-15", city);
  const { sunrise, dayLengthMs } = getSunTimes(day);
  return Math.abs(sunrise - day.noon + dayLengthMs / 2) / 3_600_000;
}

test("lists at least 140 Greek cities", () => {
  const greekCities = cities.filter(({ timeZone }) => timeZone === "Europe/Athens");
  expect(greekCities.length).toBeGreaterThanOrEqual(140);
});

test("has a unique English name for each city, since the setting stores it", () => {
  expect(new Set(cities.map(({ name }) => name.en)).size).toBe(cities.length);
});

test("gives each city a time zone that fits its longitude", () => {
  expect(cities.filter((city) => getSolarNoonOffsetHours(city) > 2.5)).toEqual([]);
});

test("sorts an accented initial with its plain letter", () => {
  const names = cities.map(({ name }) => name.el);
  expect(names.indexOf("Έδεσσα")).toBe(names.indexOf("Δράμα") + 1);
});

test.each([
  ["θεσσαλονικη", "Thessaloniki"],
  ["Corfu", "Corfu"],
  ["kerkyra", "Corfu"],
  ["irakleio", "Heraklion"],
  ["Σαντορίνη", "Fira"],
  ["cyprus", "Nicosia"],
  ["dusseldorf", "Düsseldorf"],
  ["νεα υορ", "New York"],
])("finds by %s the city %s", (query, expectedName) => {
  expect(filterCities(query).map(({ name }) => name.en)).toContain(expectedName);
});

test("has the same Athens as the default settings", () => {
  const [athens] = filterCities("Athens");
  expect({ ...DEFAULT_SETTINGS, locationMode: "manual" }).toMatchObject(createCitySettings(athens));
});

test("keeps the stored name of a city that is not in the list", () => {
  expect(getCityLabel("Tromsø", "el")).toBe("Tromsø");
});
