import { findName } from "../../../src/features/contacts/lib/matching/findName";
import { parseWord } from "../../../src/features/contacts/lib/matching/parseWord";

const findMatch = (typedWord) => findName(parseWord(typedWord), true);

test.each([
  ["a Greek homophone", "Δημίτρης", "Δημήτρης"],
  ["keyboard Greeklish", "Panagiwths", "Παναγιώτης"],
  ['"ngh" for «γγ»', "Evanghelos", "Ευάγγελος"],
  ["a later reading, when the first is a rare name", "Labros", "Λάμπρος"],
  ["an English equivalent in Greek letters", "Τζον", "Γιάννης"],
])("is certain of %s", (_, typedWord, name) => {
  expect(findMatch(typedWord)).toMatchObject({ entries: [{ name }], isTentative: false });
});

test.each([
  ["a rare name", "Ονούφριος", "Ονούφριος"],
  ["a rare name in Latin letters", "Onoufrios", "Ονούφριος"],
  ["a diminutive", "Νεφελάκι", "Νεφέλη"],
  ["a vocative", "Dimitri", "Δημήτρης"],
  ["an abbreviation", "Κωνσταντ", "Κωνσταντίνος"],
  ["a dropped letter", "Katerna", "Κατερίνα"],
  ["swapped letters", "Giogros", "Γιώργος"],
  ["a confused sound", "Dimostenis", "Δημοσθένης"],
  ["a double name in one word", "Μαριαχριστίνα", "Μαρία"],
  ["an initial after the name", "mariak", "Μαρία"],
  ["an initial before the name", "KMaria", "Μαρία"],
])("is tentative about %s", (_, typedWord, name) => {
  expect(findMatch(typedWord)).toMatchObject({ entries: [{ name }], isTentative: true });
});

test.each([
  ["a misspelled rare name", "Ωνούφριος"],
  ["a homophone with another stress", "χρήση"],
  ["a homophone with a verb ending", "δώσεις"],
  ['a "u" where the name has no «υ»', "Luna"],
  ["an English ending on a minor variant", "Lenny"],
  ["a surname made of a formal name", "Θεοδωράκης"],
  ["a woman's surname that sounds like a diminutive", "Αναστασάκη"],
  ["the same surname in Latin letters", "Anastasaki"],
  ["a word that begins like a name", "Ειρηνοδικείο"],
])("rejects %s", (_, typedWord) => {
  expect(findMatch(typedWord)).toBeNull();
});
