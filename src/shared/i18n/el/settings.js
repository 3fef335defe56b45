export default {
  appearance: "Εμφάνιση",
  theme: "Θέμα",
  themes: { system: "Αυτόματο", light: "Φωτεινό", dark: "Σκοτεινό" },
  language: "Γλώσσα",
  languages: { system: "Αυτόματη", el: "Ελληνικά", en: "English" },
  yourPeople: "Οι δικοί σου",
  app: "Εφαρμογή",
  crashReports: "Καταγραφή σφαλμάτων",
  crashReportsDescription: "Μένει μόνο σε αυτό το κινητό",
  crashLog: {
    title: "Ιστορικό σφαλμάτων",
    emptyTitle: "Κανένα σφάλμα",
    explanation:
      "Όταν η καταγραφή είναι ενεργή, το Ρόδι σημειώνει πότε και πού έγινε ένα σφάλμα, χωρίς ονόματα ή αριθμούς.",
    readFailed: "Το ιστορικό δεν διαβάστηκε",
    share: "Κοινοποίηση",
    shareFailed: "Το ιστορικό δεν κοινοποιήθηκε. Δοκίμασε ξανά.",
    clear: "Διαγραφή ιστορικού",
  },
  about: {
    title: "Σχετικά με το Ρόδι",
    subtitle: "Εορτολόγιο και γενέθλια",
    version: "Έκδοση",
    dataVersion: "Έκδοση εορτολογίου",
    privacy: "Απόρρητο",
    localData: {
      label: "Όλα μένουν στο κινητό σου",
      description:
        "Χωρίς λογαριασμό, διακομιστή ή διαφημίσεις. Το Ρόδι δεν στέλνει πουθενά τις επαφές, τα γενέθλια ή την τοποθεσία σου.",
    },
    systemBackup: {
      label: "Αντίγραφο ασφαλείας κινητού",
      description:
        "Αν κρατάς αντίγραφο στην Google ή στο iCloud, περιλαμβάνει και όσα αποθηκεύει το Ρόδι: γενέθλια, συνδεδεμένες επαφές και ρυθμίσεις.",
    },
    creditsTitle: "Πηγές",
    credits: [
      {
        label: "Ονομαστικές εορτές",
        description:
          "Δημόσιοι κατάλογοι, κυρίως alexstyl/Greek-namedays (Unlicense), pasiopou/grecal (MIT) και duk3r/EortologioMaterial (Apache-2.0)",
      },
      { label: "Πόλεις", description: "GeoNames (CC BY 4.0)" },
      { label: "Ήλιος και Σελήνη", description: "Τύποι του Jean Meeus" },
      {
        label: "Γραμματοσειρά και εικονίδια",
        description: "Commissioner (SIL OFL 1.1), Ionicons (MIT)",
      },
    ],
  },
};
