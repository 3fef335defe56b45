import { createContact } from "../fakes/fakeContacts";

/** Returns a contact whose `numbers` do not depend on its id. */
export function createPerson(id, displayName, ...numbers) {
  const phoneNumbers = numbers.map((number) => ({ number, label: null }));
  return createContact(id, displayName, { phoneNumbers });
}
