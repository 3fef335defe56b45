import el from "./el";
import en from "./en";

const STRINGS_BY_LANGUAGE = { el, en };

export function getStrings(language) {
  return STRINGS_BY_LANGUAGE[language];
}

/** Returns `languageSetting`, or for "system" the first device language that the app has. */
export function resolveLanguage(languageSetting, deviceLanguageCodes) {
  return (
    [languageSetting, ...deviceLanguageCodes].find((code) => code in STRINGS_BY_LANGUAGE) ?? "en"
  );
}
