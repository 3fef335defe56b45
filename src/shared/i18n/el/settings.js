export default {
  appearance: "Εμφάνιση",
  theme: "Θέμα",
  themes: { system: "Αυτόματο", light: "Φωτεινό", dark: "Σκοτεινό" },
  language: "Γλώσσα",
  languages: { system: "Αυτόματη", el: "Ελληνικά", en: "English" },
};
