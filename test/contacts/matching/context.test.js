import { matchContact } from "../../../src/features/contacts/lib/matchContact";

test.each([
  ["a woman whose name is also a man's genitive", "Θεία Φανή", "Φανή"],
  ["a man whose name is also a woman's genitive", "Θείος Φάνης", "Φάνης"],
  ["such a man's nickname without an accent", "Theios Mimis", "Μίμης"],
  ["a name before a possessive", "Μαρία μαμά Κώστα", "Μαρία"],
  ["a name after a possessive", "Μαμά του Κώστα Μαρία", "Μαρία"],
  ["a name after a workplace", "Τράπεζα Μαρία", "Μαρία"],
  ["a name before a venue", "Γιώργος ταβέρνα", "Γιώργος"],
  ["a name with an endearment", "Ελένη μου", "Ελένη"],
  ["a name after a surname that is a name too", "Ρήγας Θανάσης", "Θανάσης"],
  ["an English name after a Greek surname", "Lekkas George", "Γιώργος"],
  ["a possible surname that no name follows directly", "Γιαννάκης και Μαρία", "Γιαννάκης"],
])("accepts %s", (_, givenName, expected) => {
  expect(matchContact({ givenName }).matchedName).toBe(expected);
});

test.each([
  ["a genitive after a relation", "Μαμά Ηλία"],
  ["a genitive before a relation", "Κώστα μαμά"],
  ["a genitive after an unlisted Greek word", "Λογοθεραπεύτρια Μιχάλη"],
  ["a name of the other gender after a relation", "Μαμά Ραφαήλ"],
  ["a name after a possessive article", "Σπίτι του Άλεξ"],
  ["a place named after a saint", "Ταξί Άγιος Νικόλαος"],
  ["a venue named after a person", "Ταβέρνα ο Μήτσος"],
  ["a brand beside a business word", "Olympia Travel"],
  ["a listed phrase", "Agapi mou"],
  ["a listed phrase that ends like a surname", "Δήμος Χαλανδρίου"],
  ["a surname after a title", "κ. Πετράκης"],
  ["a foreign surname", "Kevin Thomas"],
])("rejects %s", (_, givenName) => {
  expect(matchContact({ givenName }).candidateIds).toEqual([]);
});
