export default {
  appearance: "Appearance",
  theme: "Theme",
  themes: { system: "Automatic", light: "Light", dark: "Dark" },
  language: "Language",
  languages: { system: "Automatic", el: "Ελληνικά", en: "English" },
};
