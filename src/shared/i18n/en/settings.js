export default {
  appearance: "Appearance",
  theme: "Theme",
  themes: { system: "Automatic", light: "Light", dark: "Dark" },
  language: "Language",
  languages: { system: "Automatic", el: "Ελληνικά", en: "English" },
  yourPeople: "Your people",
  app: "App",
  crashReports: "Crash reporting",
  crashReportsDescription: "Keeps a log on this phone only",
  crashLog: {
    title: "Error log",
    emptyTitle: "No errors logged",
    explanation:
      "With crash reporting on, Rodi notes when and where an error happens, without any names or numbers.",
    readFailed: "The log couldn’t be read",
    share: "Share",
    shareFailed: "The log couldn’t be shared. Try again.",
    clear: "Clear log",
  },
  about: {
    title: "About Rodi",
    subtitle: "Name days and birthdays",
    version: "Version",
    dataVersion: "Calendar data version",
    privacy: "Privacy",
    localData: {
      label: "Everything stays on your phone",
      description:
        "No account, server or ads. Rodi sends your contacts, birthdays and location nowhere.",
    },
    systemBackup: {
      label: "Your phone’s backup",
      description:
        "If Google or iCloud backup is on, it includes what Rodi stores: birthdays, linked contacts and settings.",
    },
    creditsTitle: "Credits",
    credits: [
      {
        label: "Name days",
        description:
          "Public lists, chiefly alexstyl/Greek-namedays (Unlicense), pasiopou/grecal (MIT) and duk3r/EortologioMaterial (Apache-2.0)",
      },
      { label: "Cities", description: "GeoNames (CC BY 4.0)" },
      { label: "Sun and moon", description: "Formulas by Jean Meeus" },
      { label: "Typeface and icons", description: "Commissioner (SIL OFL 1.1), Ionicons (MIT)" },
    ],
  },
};
