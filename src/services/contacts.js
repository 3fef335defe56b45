import {
  addContactsChangeListener,
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";

import { getPermissionStatus } from "../shared/lib/permissions";

// One malformed date fails a whole query, so this one reads no dates.
const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.PHONES,
  ContactField.THUMBNAIL,
];

function joinNames(...names) {
  return names.filter(Boolean).join(" ");
}

function createContact({ id, fullName, givenName, middleName, familyName, phones, thumbnail }) {
  return {
    id,
    // Android splits «Θεία Μαρία Παππά» into three fields, with the real name in the middle.
    givenName: joinNames(givenName, middleName),
    familyName: familyName ?? "",
    displayName: (fullName || joinNames(givenName, middleName, familyName)).trim(),
    phoneNumbers: (phones ?? [])
      .filter(({ number }) => number)
      .map(({ number, label }) => ({ number, label: label ?? null })),
    photoUri: thumbnail || null,
  };
}

export const contacts = {
  getPermission: async () => getPermissionStatus(await getPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await requestPermissionsAsync()),

  /** Resolves to the contacts that have a name. Rejects without permission. */
  async listContacts() {
    const contactDetails = await Contact.getAllDetails(CONTACT_FIELDS);
    return contactDetails.map(createContact).filter(({ displayName }) => displayName !== "");
  },

  /** Needs permission. Returns the function that unsubscribes. */
  subscribeToChanges(listener) {
    const subscription = addContactsChangeListener(listener);
    return () => subscription.remove();
  },
};
