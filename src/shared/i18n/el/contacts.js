import { pluralize } from "../pluralize";

export default {
  access: {
    undetermined: {
      title: "Δες ποιοι δικοί σου γιορτάζουν",
      message:
        "Το Ρόδι βρίσκει τις γιορτές των επαφών σου, σε ελληνικά ή greeklish. Δεν τις στέλνει πουθενά.",
    },
    denied: {
      title: "Χωρίς πρόσβαση στις επαφές",
      message:
        "Το εορτολόγιο λειτουργεί κανονικά. Δώσε πρόσβαση για να βλέπεις και ποιοι δικοί σου γιορτάζουν.",
    },
    blocked: {
      title: "Χωρίς πρόσβαση στις επαφές",
      message:
        "Για να βλέπεις ποιοι δικοί σου γιορτάζουν, ενεργοποίησε τις Επαφές για το Ρόδι στις ρυθμίσεις του κινητού.",
    },
  },
  allowAccess: "Δώσε πρόσβαση",
  readFailed: "Οι επαφές σου δεν διαβάστηκαν.",
  choicesUnreadable:
    "Οι επιλογές σου για τις επαφές δεν διαβάστηκαν. Βλέπεις μόνο τις αυτόματες αντιστοιχίσεις.",
  limitedAccess: "Το Ρόδι βλέπει μόνο τις επαφές που έχεις διαλέξει.",
  shareMoreContacts: "Διάλεξε κι άλλες",
  noContacts: {
    title: "Δεν υπάρχουν επαφές",
    message: "Πρόσθεσε τους δικούς σου στις επαφές του κινητού και θα εμφανιστούν εδώ.",
  },

  title: "Αντιστοίχιση επαφών",
  shortTitle: "Επαφές",
  summary: (matchedCount, contactCount) =>
    `από ${contactCount === 1 ? "1 επαφή" : `τις ${contactCount} επαφές`} ${matchedCount === 1 ? "έχει" : "έχουν"} γιορτή`,
  filters: {
    all: "Όλες",
    undecided: "Για έλεγχο",
    unmatched: "Χωρίς γιορτή",
    ignored: "Κρυφές",
    manual: "Επιλογές σου",
  },
  noResults: {
    all: {
      title: "Δεν βρέθηκε επαφή",
      message: "Δοκίμασε με λιγότερα γράμματα, ελληνικά ή λατινικά.",
    },
    undecided: {
      title: "Τίποτα για έλεγχο",
      message: "Εδώ εμφανίζονται τα χαϊδευτικά που βγαίνουν από πολλά ονόματα.",
    },
    unmatched: {
      title: "Δεν λείπει κανείς",
      message: "Εδώ εμφανίζονται οι επαφές με όνομα που το Ρόδι δεν αναγνωρίζει.",
    },
    ignored: {
      title: "Καμία κρυφή επαφή",
      message: "Άνοιξε μια επαφή και πάτησε «Απόκρυψη» για να μην τη βλέπεις.",
    },
    manual: {
      title: "Καμία επιλογή ακόμη",
      message: "Άνοιξε μια επαφή για να διαλέξεις εσύ τη γιορτή της.",
    },
  },
  searchContacts: "Βρες μια επαφή",
  closeSearch: "Κλείσιμο αναζήτησης",
  unmatched: "Χωρίς γιορτή",
  ignoredContact: "Κρυφή επαφή",
  whichName: "Από ποιο όνομα βγαίνει;",
  manualChoice: "δική σου επιλογή",
  choose: "Επιλογή",
  otherName: "Άλλο όνομα",

  selectContacts: "Επιλογή επαφών",
  selectAll: "Επιλογή όλων",
  selectedCount: (count) => pluralize(count, "επιλεγμένη", "επιλεγμένες"),
  restore: "Επανεμφάνιση",
  ignoredCount: (count) => pluralize(count, "επαφή κρύφτηκε", "επαφές κρύφτηκαν"),
  restoredCount: (count) => `${pluralize(count, "επαφή εμφανίζεται", "επαφές εμφανίζονται")} ξανά`,
  tooManyChoices: (maxCount) =>
    `Το Ρόδι κρατά επιλογές για έως ${maxCount} επαφές. Διάλεξε λιγότερες.`,

  feastCaptions: {
    auto: "Γιορτάζει · αυτόματη αντιστοίχιση",
    manual: "Γιορτάζει · δική σου επιλογή",
    none: "Δεν έχει ακόμη γιορτή",
  },
  chooseFeast: "Διάλεξε γιορτή",
  changeFeast: "Αλλαγή",
  addFeast: "Προσθήκη γιορτής",
  lastFeast: "Διάλεξε πρώτα άλλη γιορτή ή κρύψε την επαφή.",
  favorite: "Στα αγαπημένα",
  ignore: "Απόκρυψη",
  ignoreDescription: "Δεν εμφανίζεται πουθενά",
  backToAutomatic: "Επαναφορά στο αυτόματο",

  chooseContact: "Διάλεξε επαφή",
  noNumber: "Χωρίς αριθμό",
  searchNames: "Βρες ένα όνομα",
  noNames: {
    title: "Δεν βρέθηκε γιορτή.",
    message: "Δοκίμασε το βαφτιστικό όνομα, με ελληνικά ή λατινικά γράμματα.",
  },

  englishNames: "Αγγλικά ονόματα",
  englishNamesDescription: "Ο John γιορτάζει με τον Γιάννη, η Helen με την Ελένη",
};
