import {
  addContactsChangeListener,
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import { Platform } from "react-native";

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

// A ranged query binds one SQL variable for each contact, and older SQLite allows 999.
const MAX_RANGE_SIZE = 500;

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

/**
 * Android rejects a whole query for one malformed date. Halving the `range` of a rejected query
 * isolates that contact, and keeps all the others.
 */
async function listAndroidDates(range) {
  if (range?.limit > MAX_RANGE_SIZE) {
    return listDatesInHalves(range);
  }
  try {
    return await Contact.getAllDetails([ContactField.DATES], range);
  } catch (error) {
    if (!error.message.includes("Invalid date format")) {
      throw error;
    }
    return listDatesInHalves(range ?? { offset: 0, limit: await Contact.getCount() });
  }
}

async function listDatesInHalves({ offset, limit }) {
  if (limit <= 1) {
    return [];
  }
  const halfLimit = Math.ceil(limit / 2);
  return [
    ...(await listAndroidDates({ offset, limit: halfLimit })),
    ...(await listAndroidDates({ offset: offset + halfLimit, limit: limit - halfLimit })),
  ];
}

/** Android has no birthday field: a birthday is a date with that label. */
async function listBirthdayDetails() {
  if (Platform.OS === "ios") {
    return Contact.getAllDetails([ContactField.BIRTHDAY]);
  }
  return (await listAndroidDates()).map(({ id, dates }) => ({
    id,
    birthday: dates?.find(({ label, date }) => label === "birthday" && date)?.date,
  }));
}

export const contacts = {
  getPermission: async () => getPermissionStatus(await getPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await requestPermissionsAsync()),

  /** Resolves to the contacts that have a name. Rejects without permission. */
  async listContacts() {
    const contactDetails = await Contact.getAllDetails(CONTACT_FIELDS);
    return contactDetails.map(createContact).filter(({ displayName }) => displayName !== "");
  },

  /** Resolves to `{ contactId, day, month, year }` for each birthday. `year` may be null. */
  async listBirthdays() {
    return (await listBirthdayDetails())
      .filter(({ birthday }) => birthday)
      .map(({ id, birthday: { day, month, year } }) => ({
        contactId: id,
        day,
        month,
        year: year ?? null,
      }));
  },

  /** Opens the iOS dialog that extends limited access. Resolves when it closes. */
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },

  /** Needs permission. Returns the function that unsubscribes. */
  subscribeToChanges(listener) {
    const subscription = addContactsChangeListener(listener);
    return () => subscription.remove();
  },
};
