import { pluralize } from "../pluralize";

export default {
  upcomingOverline: "Επόμενες 30 ημέρες",
  monthOverline: "Μήνα με τον μήνα",
  today: "Σήμερα",
  moreCelebrants: (count) => `+${count} ακόμη`,
  moreNames: (count) => pluralize(count, "ακόμη όνομα", "ακόμη ονόματα"),
  holiday: (title) => `Αργία · ${title}`,
  listView: "Λίστα",
  monthView: "Μήνας",
  previousMonth: "Προηγούμενος μήνας",
  nextMonth: "Επόμενος μήνας",
  previousDecade: "Δέκα χρόνια πίσω",
  nextDecade: "Δέκα χρόνια μπροστά",
  chooseMonth: "Διάλεξε μήνα",
  backToToday: "Επιστροφή στο σήμερα",
  markers: { nameDay: "Γιορτή δικού σου", birthday: "Γενέθλια", holiday: "Αργία" },
};
