import { normalizeText, removeAccents } from "../../../src/shared/lib/text/normalizeText";

test.each([
  ["capitals", "ΓΙΩΡΓΟΣ", "γιωργοσ"],
  ["an accent and a final sigma", "Γιώργος", "γιωργοσ"],
  ["decomposed accents", "Αγλαΐα".normalize("NFD"), "αγλαια"],
  ["an accent with a diaeresis", "Αγλαΐα", "αγλαια"],
  ["polytonic accents", "Ἀθηνᾶ", "αθηνα"],
  ["Latin accents", "Zoë José", "zoe jose"],
])("normalizeText folds %s", (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test("normalizeText keeps digits, punctuation and emoji", () => {
  expect(normalizeText("2 (🏀)!")).toBe("2 (🏀)!");
});

test("removeAccents keeps the case and the final sigma", () => {
  expect(removeAccents("Άγγελος ΒΑΪΟΣ")).toBe("Αγγελος ΒΑΙΟΣ");
});
