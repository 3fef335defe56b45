import { createFakePermission } from "./fakePermission";

/** Returns a contact as the service lists it, with `displayName` split as a phone would. */
export function createContact(id, displayName, fields) {
  const words = displayName.split(" ");
  const familyName = words.length > 1 ? words.pop() : "";
  const digits = String(id).padStart(7, "0");
  return {
    id: String(id),
    givenName: words.join(" "),
    familyName,
    displayName,
    phoneNumbers: [{ number: `690 ${digits.slice(0, 3)} ${digits.slice(3)}`, label: "mobile" }],
    photoUri: null,
    ...fields,
  };
}

/** Returns one contact for each name, with ids from "1". */
export function createContacts(displayNames) {
  return displayNames.map((displayName, index) => createContact(index + 1, displayName));
}

/**
 * A contact may have a `birthday` of `{ day, month, year }`, which only `listBirthdays` reports.
 * `unsharedContacts` join the others when the access picker of limited access is presented.
 */
export function createFakeContacts({
  contacts = [],
  unsharedContacts = [],
  contactsPermission = "granted",
  promptResult,
}) {
  const permission = createFakePermission(contactsPermission, promptResult);
  const listeners = new Set();
  let currentContacts = contacts;
  return {
    asyncMethods: {
      ...permission.asyncMethods,
      listContacts() {
        permission.assertAccess();
        return currentContacts.map(({ birthday, ...contact }) => contact);
      },
      listBirthdays() {
        permission.assertAccess();
        return currentContacts
          .filter(({ birthday }) => birthday)
          .map(({ id, birthday }) => ({ contactId: id, ...birthday, year: birthday.year ?? null }));
      },
      presentAccessPicker() {
        const status = permission.asyncMethods.getPermission();
        if (status !== "limited") {
          throw new Error(`permission must be "limited", status is "${status}"`);
        }
        currentContacts = [...new Set([...currentContacts, ...unsharedContacts])];
      },
    },
    members: {
      ...permission.members,
      subscribeToChanges(listener) {
        permission.assertAccess();
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      setContacts(nextContacts) {
        currentContacts = nextContacts;
        listeners.forEach((listener) => listener());
      },
    },
  };
}
