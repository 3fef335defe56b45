import { getLocalDateTime } from "../lib/timeZone";
import { DEFAULT_SETTINGS } from "./defaultSettings";

export const DAYS_AHEAD_VALUES = [0, 1, 2, 3];

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN = /^[12]\d{3}-\d\d-\d\dT[\d:.]+Z$/;
const CITY_SETTING_NAMES = ["lat", "lon", "cityName", "cityTimeZone"];

function isText(value) {
  return typeof value === "string" && value.trim() !== "";
}

function isTimeZone(value) {
  try {
    getLocalDateTime(new Date(0), value);
    return true;
  } catch {
    return false;
  }
}

function isTimestamp(value) {
  return isText(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
}

function isTemplateList(value) {
  return Array.isArray(value) && value.every(isText);
}

/** A setting that is not listed takes any value of the type of its default. */
const VALIDATORS = {
  theme: (value) => ["system", "light", "dark"].includes(value),
  language: (value) => ["system", "el", "en"].includes(value),
  greetingTemplates: isTemplateList,
  birthdayGreetingTemplates: isTemplateList,
  locationMode: (value) => ["device", "manual"].includes(value),
  lat: (value) => Number.isFinite(value) && Math.abs(value) <= 90,
  lon: (value) => Number.isFinite(value) && Math.abs(value) <= 180,
  cityName: isText,
  cityTimeZone: (value) => isText(value) && isTimeZone(value),
  reminderTime: (value) => isText(value) && TIME_PATTERN.test(value),
  daysAhead: (value) => DAYS_AHEAD_VALUES.includes(value),
  widgetStyle: (value) => ["A", "B"].includes(value),
  lastExportAt: isTimestamp,
  lastExportChecksum: isText,
};

export function isValidSetting(name, value) {
  if (!Object.keys(DEFAULT_SETTINGS).includes(name)) {
    return false;
  }
  const defaultValue = DEFAULT_SETTINGS[name];
  if (value === defaultValue) {
    return true;
  }
  return name in VALIDATORS ? VALIDATORS[name](value) : typeof value === typeof defaultValue;
}

/** Returns the known and valid entries of `settings`. A city is valid only as a whole. */
export function pickValidSettings(settings) {
  const invalidNames = Object.keys(settings).filter(
    (name) => !isValidSetting(name, settings[name]),
  );
  const isCityInvalid = CITY_SETTING_NAMES.some((name) => invalidNames.includes(name));
  const omittedNames = new Set([...invalidNames, ...(isCityInvalid ? CITY_SETTING_NAMES : [])]);
  return Object.fromEntries(Object.entries(settings).filter(([name]) => !omittedNames.has(name)));
}
