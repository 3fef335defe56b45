import { generateContacts } from "../../benchmark/generateContacts";
import { buildAddressBook } from "../../src/features/contacts/lib/addressBook";
import { findContact } from "../../src/features/contacts/lib/resolveContact";
import { createContacts } from "../fakes/fakeContacts";
import { createPerson } from "./createPerson";

const SETTINGS = { englishNamesEnabled: true };

async function listPeople(...deviceContacts) {
  return (await buildAddressBook(deviceContacts, SETTINGS)).contacts;
}

test("sorts Greek and Latin names together", async () => {
  const contacts = await listPeople(...createContacts(["Zoe", "❤️ Μαμά", "giorgos", "Άννα"]));
  expect(contacts.map(({ displayName }) => displayName)).toEqual([
    "Άννα",
    "giorgos",
    "❤️ Μαμά",
    "Zoe",
  ]);
});

test("merges the copies of a person into one contact with all their numbers", async () => {
  const contacts = await listPeople(
    createPerson(1, "Μαρία", "6900000001"),
    createPerson(2, "ΜΑΡΙΑ", "2100000001"),
    createPerson(3, "Μαρία", "+30 690 000 0001", "210 000 0001"),
  );
  expect(contacts).toMatchObject([
    { id: "1", phoneNumbers: [{ number: "6900000001" }, { number: "2100000001" }] },
  ]);
});

test("finds a merged contact by the id of any copy", async () => {
  const contacts = await listPeople(
    createPerson(1, "Zoe", "6900000001"),
    createPerson(2, "Zoe", "6900000001"),
  );
  expect(findContact("2", contacts).id).toBe("1");
});

test.each([
  ["a name", createPerson(1, "Μαρία", "6900000001"), createPerson(2, "Μαρία", "6900000002")],
  ["a number", createPerson(1, "Μαρία", "2100000001"), createPerson(2, "Νίκος", "2100000001")],
  ["a name and have no number", createPerson(1, "Μαρία"), createPerson(2, "Μαρία")],
])("keeps two contacts that share only %s", async (_sharedPart, first, second) => {
  expect(await listPeople(first, second)).toHaveLength(2);
});

test("reuses the previous address book when nothing changed", async () => {
  const addressBook = await buildAddressBook(createContacts(["Zoe"]), SETTINGS);
  expect(await buildAddressBook(createContacts(["Zoe"]), SETTINGS, addressBook)).toBe(addressBook);
});

test("lets a timer run while it matches a long list", async () => {
  const handleTimer = jest.fn();
  setTimeout(handleTimer, 0);
  await buildAddressBook(generateContacts(1000), SETTINGS);
  expect(handleTimer).toHaveBeenCalled();
});
