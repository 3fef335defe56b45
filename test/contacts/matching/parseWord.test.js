import { parseWord } from "../../../src/features/contacts/lib/matching/parseWord";
import { WORD_ROLES } from "../../../src/features/contacts/lib/matching/wordRoles";

test.each([
  ["a Latin capital in a Greek word", "\u004eίκος", "νικοσ"],
  ["Latin capitals alone", "MAPIA", "μαρια"],
  ["mathematical symbols", "\u2206η\u00b5ήτρης", "δημητρησ"],
  ["a Cyrillic letter", "Σ\u043eφία", "σοφια"],
  ["a Greek capital in a Latin word", "\u039caria", "maria"],
])("repairs %s", (_, typedWord, expected) => {
  expect(parseWord(typedWord).spelling).toBe(expected);
});

test.each(["Άγιος", "ΑΓΙΟΣ", "Agios", "Ayios"])(
  "finds the role of %s by its sound",
  (typedWord) => {
    expect(parseWord(typedWord).role).toBe(WORD_ROLES.stop);
  },
);

test("applies a listed English word to that spelling only", () => {
  expect([parseWord("Photo").role, parseWord("Foto").role]).toEqual([WORD_ROLES.ordinary, null]);
});

test.each([
  ["Αθήνα", WORD_ROLES.ordinary],
  ["Αθηνά", null],
  ["ΑΘΗΝΑ", null],
])("tells the homograph %s by its accent", (typedWord, expected) => {
  expect(parseWord(typedWord).role).toBe(expected);
});

test.each(["Γεωργίου", "ΜΑΡΚΟΠΟΥΛΟΣ", "Petridou"])("knows %s for a surname", (typedWord) => {
  expect(parseWord(typedWord).role).toBe(WORD_ROLES.ordinary);
});
