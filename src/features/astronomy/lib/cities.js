import { sortByKey } from "../../../shared/lib/sorting";
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { createTextIndex } from "../../../shared/lib/text/textIndex";
import citiesAbroad from "../data/citiesAbroad.json";
import greekCities from "../data/greekCities.json";

/** The region is the country of a city abroad, and the island or area of some Greek cities. */
function createCity([
  nameEl,
  nameEn,
  latitude,
  longitude,
  regionEl = "",
  regionEn = "",
  timeZone = "Europe/Athens",
]) {
  return {
    name: { el: nameEl, en: nameEn },
    region: { el: regionEl, en: regionEn },
    latitude,
    longitude,
    timeZone,
  };
}

const GREEK_CITIES = greekCities.map(createCity);
const CITIES_ABROAD = citiesAbroad.map(createCity);

function sortByName(cities, language) {
  return sortByKey(cities, (city) => normalizeText(city.name[language]));
}

/** Returns a function from a query in either language to the matching cities, Greece first. */
export function createCityFilter(language) {
  return createTextIndex(
    [...sortByName(GREEK_CITIES, language), ...sortByName(CITIES_ABROAD, language)],
    ({ name, region }) => `${name.el} ${name.en} ${region.el} ${region.en}`,
  ).findItems;
}

/** Translates the `cityName` setting, which holds a city's English name. */
export function getCityLabel(cityName, language) {
  const city = [...GREEK_CITIES, ...CITIES_ABROAD].find(({ name }) => name.en === cityName);
  return city?.name[language] ?? cityName;
}

/** Returns the settings that select a city. */
export function createCitySettings({ name, latitude, longitude, timeZone }) {
  return {
    locationMode: "manual",
    lat: latitude,
    lon: longitude,
    cityName: name.en,
    cityTimeZone: timeZone,
  };
}
