import { matchContact } from "../../src/features/contacts/lib/matchContact";

/** Returns a link to the feast of the first name in `displayName`. */
export function createLink(displayName, fields) {
  const { nameDayId } = matchContact({ givenName: displayName.split(" ")[0], familyName: "" });
  return {
    contactId: displayName,
    displayName,
    nameDayId,
    ignored: false,
    source: "auto",
    ...fields,
  };
}

export function createBirthday(name, day, month, fields) {
  return { id: name, name, day, month, ...fields };
}

/** Returns `count` birthdays, spread over the first 28 days of each month. */
export function generateBirthdays(count) {
  return Array.from({ length: count }, (_, index) =>
    createBirthday(`Person ${index}`, 1 + (Math.floor(index / 12) % 28), 1 + (index % 12), {
      year: 1940 + (index % 80),
    }),
  );
}

/** Returns the automatic link of each device contact. */
export function linkContacts(contacts) {
  return contacts.map((contact) => ({
    contactId: contact.id,
    displayName: contact.displayName,
    nameDayId: matchContact(contact).nameDayId,
  }));
}
