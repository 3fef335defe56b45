import { pluralize } from "../pluralize";

export default {
  notification: {
    channelName: "Γιορτές και γενέθλια",
    title: (count, relativeDate) =>
      count === 1 ? `Γιορτάζει ${relativeDate}` : `Γιορτάζουν ${relativeDate} ${count} δικοί σου`,
    namesTitle: "Σημερινές γιορτές",
    occasions: { nameDay: "γιορτή", birthday: "γενέθλια", both: "γιορτή και γενέθλια" },
    andMore: (count) => `και ${count} ακόμη`,
    renewalTitle: "Άνοιξε το Ρόδι",
    renewalBody: "Ένα πάτημα αρκεί για να συνεχιστούν οι υπενθυμίσεις σου.",
    testTitle: "Οι ειδοποιήσεις λειτουργούν",
    testBody: "Έτσι θα σου λέει το Ρόδι ποιος γιορτάζει.",
  },
  today: "Σήμερα",
  tomorrow: "Αύριο",
  prompt: {
    title: "Μη χάσεις καμία γιορτή",
    message: (time) => `Μία ειδοποίηση στις ${time}, μόνο όταν γιορτάζει κάποιος δικός σου.`,
    action: "Θύμιζέ μου",
  },
  title: "Υπενθύμιση",
  dailyReminder: "Καθημερινή υπενθύμιση",
  time: "Ώρα",
  timePickerTitle: "Ώρα υπενθύμισης",
  daysAhead: "Ημέρες νωρίτερα",
  dayCount: (count) => (count === 0 ? "Καμία" : pluralize(count, "ημέρα", "ημέρες")),
  dailyNames: "Ονόματα της ημέρας",
  dailyNamesDescription: "Όταν δεν γιορτάζει δικός σου",
  nextReminder: "Επόμενη υπενθύμιση",
  noNextReminder: "Καμία ακόμη. Πρόσθεσε γενέθλια ή σύνδεσε μια επαφή.",
  sendTest: "Δοκιμαστική ειδοποίηση",
  testSent: "Στάλθηκε. Δες τις ειδοποιήσεις σου.",
  testFailed: "Η ειδοποίηση δεν στάλθηκε. Δοκίμασε ξανά.",
  permissionDenied: "Οι ειδοποιήσεις για το Ρόδι είναι κλειστές, οπότε δεν λαμβάνεις υπενθυμίσεις.",
  permissionFailed: "Οι ειδοποιήσεις δεν ενεργοποιήθηκαν. Δοκίμασε ξανά.",
  schedulingFailed: "Οι υπενθυμίσεις σου δεν προγραμματίστηκαν.",
  dataIncomplete:
    "Κάποια δεδομένα σου δεν διαβάστηκαν, οπότε οι υπενθυμίσεις ίσως δεν είναι ενημερωμένες.",
  help: {
    title: "Δεν έρχονται υπενθυμίσεις;",
    introduction:
      "Το Android μπορεί να σταματήσει εφαρμογές που ανοίγεις σπάνια. Έλεγξε τα παρακάτω στις ρυθμίσεις του κινητού για το Ρόδι.",
    battery: {
      title: "Μπαταρία",
      subtitle: "Διάλεξε «Χωρίς περιορισμούς».",
    },
    hibernation: {
      title: "Αδρανείς εφαρμογές",
      subtitle: "Κλείσε την «Παύση δραστηριότητας αν δεν χρησιμοποιείται».",
    },
    autostart: {
      title: "Samsung, Xiaomi, Huawei",
      subtitle: "Επίτρεψε την αυτόματη εκκίνηση και βγάλε το Ρόδι από τις εφαρμογές σε αναστολή.",
    },
  },
};
