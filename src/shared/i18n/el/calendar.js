import { pluralize } from "../pluralize";

const LONG_WEEKEND_NAMES = { 3: "Τριήμερο", 4: "Τετραήμερο", 5: "Πενθήμερο" };

export default {
  chooseYear: "Διάλεξε έτος",
  previousYear: "Προηγούμενο έτος",
  nextYear: "Επόμενο έτος",
  nextDate: "Από σήμερα",
  nextDateOption: "Η επόμενη γιορτή από σήμερα",
  country: "Ελλάδα",
  easter: "Πάσχα",
  publicHolidays: "Αργίες",
  worldDays: "Παγκόσμιες ημέρες",
  past: "πέρασε",
  showPast: (count) => `Όσες πέρασαν · ${count}`,
  longWeekend: (dayCount) => LONG_WEEKEND_NAMES[dayCount] ?? `${dayCount} ημέρες`,
  labourDayNote:
    "Όταν η Πρωτομαγιά πέφτει Κυριακή ή από τη Μεγάλη Δευτέρα ως τη Δευτέρα του Πάσχα, η κυβέρνηση συνήθως μεταφέρει την αργία.",
  onEaster: "Κινητή γιορτή: την Κυριακή του Πάσχα.",
  beforeEaster: (dayCount) =>
    `Κινητή γιορτή: ${pluralize(dayCount, "ημέρα", "ημέρες")} πριν από το Πάσχα.`,
  afterEaster: (dayCount) =>
    `Κινητή γιορτή: ${pluralize(dayCount, "ημέρα", "ημέρες")} μετά το Πάσχα.`,
  specialRules: {
    george: "Στις 23 Απριλίου, ή τη Δευτέρα του Πάσχα αν το Πάσχα πέφτει από τις 23 και μετά.",
    mark: "Στις 25 Απριλίου, ή την Τρίτη του Πάσχα αν το Πάσχα πέφτει από τις 23 και μετά.",
    chloe: "Κινητή γιορτή: την Κυριακή από 13 έως 19 Φεβρουαρίου.",
    forefathers: "Κινητή γιορτή: την Κυριακή από 11 έως 17 Δεκεμβρίου.",
    sunday_before_christmas: "Κινητή γιορτή: την Κυριακή πριν από τα Χριστούγεννα.",
    sunday_after_christmas:
      "Την Κυριακή μετά τα Χριστούγεννα, ή στις 26 Δεκεμβρίου αν τα Χριστούγεννα πέφτουν Κυριακή.",
  },
};
