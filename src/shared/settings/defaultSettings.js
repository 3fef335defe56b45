export const DEFAULT_SETTINGS = {
  theme: "system",
  language: "system",
  englishNamesEnabled: true,
  contactsCardDismissed: false,
};
