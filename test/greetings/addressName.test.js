import { findNameDay } from "../../src/features/calendar/lib/nameDays";
import { matchContact } from "../../src/features/contacts/lib/matchContact";
import { getAddressName } from "../../src/features/greetings/lib/addressName";

function createLinkedCelebrant(displayName, linkedName) {
  return { displayName, nameDay: findNameDay(matchContact({ givenName: linkedName }).nameDayId) };
}

test.each([
  ["Antonis Karras", "Αντώνη"],
  ["Ioanna", "Ιωάννα"],
  ["ΓΙΩΡΓΟΣ", "Γιώργο"],
  ["8anasis", "Θανάση"],
  ["Κων/νος", "Κωνσταντίνε"],
  ["Takis", "Τάκη"],
  ["κ. Νίκος", "Νίκο"],
  ["Θεία Τόνια", "Τόνια"],
  ["Παπαδόπουλος Κώστας", "Κώστα"],
  ["❤️ Μαράκι ❤️", "Μαράκι"],
  ["Thomas Karras", "Θωμά"],
  ["John Smith", "John"],
  ["Nicholas", "Nicholas"],
  ["Olaf Svensson", "Olaf"],
  ["Μαμά", "Μαμά"],
  ["ΜΑΜΑ κινητό", "Μαμά"],
  ["Παππούς", "Παππού"],
  ["mpampas", "Μπαμπά"],
  ["Mum mobile", "Mum"],
  ["Γιαγιά Cosmote", "Γιαγιά"],
])("a Greek greeting calls %s %s", (displayName, expected) => {
  expect(getAddressName({ displayName }, undefined, true)).toBe(expected);
});

test.each([
  ["Giorgos P.", "Giorgo"],
  ["YANNIS", "Yanni"],
  ["Αλέξανδρος", "Alexandre"],
  ["8anasis", "Thanasi"],
  ["James", "James"],
  ["Μαμά", "Μαμά"],
])("an English greeting calls %s %s", (displayName, expected) => {
  expect(getAddressName({ displayName }, undefined, false)).toBe(expected);
});

test.each([
  "Μαμά Γιώργου",
  "Μαμά μπαλέτο",
  "κ. Παπαδόπουλος",
  "Παπαδάκης",
  "Καρράς Γ.",
  "Δημ. Καρρά",
  "Υδραυλικός",
  "Dr Smith",
  "❤️",
  "11888",
])("gives no name for %s", (displayName) => {
  expect(getAddressName({ displayName }, undefined, true)).toBe("");
});

test.each([
  ["Μαμά", "Μαρία", "Μαμά"],
  ["Τάκης", "Δημήτρης", "Τάκη"],
  ["Μπούμπης", "Χαράλαμπος", "Μπούμπη"],
  ["Νίκος", "Γιώργος", "Νίκο"],
  ["Μαρία Ελένη", "Ελένη", "Ελένη"],
])("calls %s, linked to %s, %s", (displayName, linkedName, expected) => {
  expect(getAddressName(createLinkedCelebrant(displayName, linkedName), undefined, true)).toBe(
    expected,
  );
});

test("takes the given name of a contact that is displayed surname first", () => {
  const contact = { displayName: "Svensson Olaf", givenName: "Olaf", familyName: "Svensson" };
  expect(getAddressName({ displayName: "Svensson Olaf" }, contact, true)).toBe("Olaf");
});

test("prefers the name of a birthday to that of its contact", () => {
  const contact = { displayName: "Μαρία Καρρά", givenName: "Μαρία", familyName: "Καρρά" };
  expect(getAddressName({ displayName: "Νικόλας" }, contact, true)).toBe("Νικόλα");
});
