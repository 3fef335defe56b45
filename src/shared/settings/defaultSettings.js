export const DEFAULT_SETTINGS = {
  theme: "system",
  language: "system",
  englishNamesEnabled: true,
  contactsCardDismissed: false,
  // null stands for the built-in templates of the interface language.
  greetingTemplates: null,
  birthdayGreetingTemplates: null,
  locationMode: "device",
  lat: 37.98,
  lon: 23.73,
  cityName: "Athens",
  cityTimeZone: "Europe/Athens",
  crashReports: false,
};
