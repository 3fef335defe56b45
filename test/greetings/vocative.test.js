import { getVocative } from "../../src/features/greetings/lib/vocative";

const CHANGED_NAMES = {
  "two-syllable names in -ος":
    "Γιώργος Γιώργο, Νίκος Νίκο, Σταύρος Σταύρο, Παύλος Παύλο, Φοίβος Φοίβο, Χρήστος Χρήστο",
  "longer names in -ος":
    "Αλέξανδρος Αλέξανδρε, Κωνσταντίνος Κωνσταντίνε, Γεώργιος Γεώργιε, Λέανδρος Λέανδρε, Ανδρόνικος Ανδρόνικε, Ματθαίος Ματθαίε, Μάριος Μάριε",
  "diminutives and loans":
    "Αλέκος Αλέκο, Κυριάκος Κυριάκο, Γιωργάκος Γιωργάκο, Ανδρίκος Ανδρίκο, Μανούσος Μανούσο, Αλβέρτος Αλβέρτο, Λοΐζος Λοΐζο",
  exceptions:
    "Στέλιος Στέλιο, Θύμιος Θύμιο, Μαρίνος Μαρίνο, Νιόνιος Νιόνιο, Νικολός Νικολό, Θείος Θείε",
  oxytones: "Στυλιανός Στυλιανέ, Νονός Νονέ, Μανωλιός Μανωλιό",
  "other endings":
    "Γιάννης Γιάννη, Παντελής Παντελή, Κώστας Κώστα, Θωμάς Θωμά, Νικόλας Νικόλα, Μικές Μικέ, Παππούς Παππού, Οδυσσεύς Οδυσσεύ, Πάρις Πάρι",
  "names outside the calendar": "Μπούμπης Μπούμπη, Ζόγκος Ζόγκο, Bouboulis Boubouli",
  capitals:
    "ΓΙΩΡΓΟΣ ΓΙΩΡΓΟ, ΑΛΕΞΑΝΔΡΟΣ ΑΛΕΞΑΝΔΡΕ, ΑΝΔΡΟΝΙΚΟΣ ΑΝΔΡΟΝΙΚΕ, ΛΟΥΚΑΣ ΛΟΥΚΑ, ΠΑΠΠΟΥΣ ΠΑΠΠΟΥ",
  "unaccented names": "γιωργοσ γιωργο, Στυλιανος Στυλιανε, Κυριακος Κυριακο, Γιώργοσ Γιώργο",
  Greeklish:
    "Giorgos Giorgo, Kostas Kosta, Alexandros Alexandre, Yannis Yanni, Stelios Stelio, Panagiwths Panagiwth, 8anasis 8anasi, Demetrios Demetrie, NIKOS NIKO",
  "ancient endings in Greeklish": "Minos Mino, Odyssefs Odyssef",
  "double names": "Γιώργος-Αλέξανδρος Γιώργο-Αλέξανδρε",
};

const UNCHANGED_NAMES = {
  "feminine names": "Μαρία Ελένη Αργυρώ Άρτεμις Ίρις ΑΡΤΕΜΙΣ Θωμαΐς Ολυμπιάς Iris Artemis",
  "foreign names":
    "James Carlos Nicholas Chris Marcus Dennis Charles Agnes Κάρλος Τζέιμς Κρις Νίκολας ΤΟΜΑΣ",
  "names without a final sigma": "Σπυρίδων Ξενοφών Μιχαήλ Βίκτωρ Αδάμ Γιώργο",
};

describe.each(Object.entries(CHANGED_NAMES))("%s", (_kind, pairs) => {
  test.each(pairs.split(", ").map((pair) => pair.split(" ")))("%s becomes %s", (name, expected) => {
    expect(getVocative(name)).toBe(expected);
  });
});

describe.each(Object.entries(UNCHANGED_NAMES))("%s", (_kind, names) => {
  test.each(names.split(" "))("%s stays", (name) => {
    expect(getVocative(name)).toBe(name);
  });
});

test("reads decomposed accents", () => {
  expect(getVocative("Στυλιανός".normalize("NFD"))).toBe("Στυλιανέ");
});

test("returns an empty name unchanged", () => {
  expect(getVocative("")).toBe("");
});
