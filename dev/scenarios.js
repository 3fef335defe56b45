import { generateBirthdays } from "../benchmark/generateBirthdays";
import { generateContacts } from "../benchmark/generateContacts";
import { createBirthdayEntries } from "../test/birthdays/birthdayEntries";
import { createSampleBirthdayEntries } from "./samples/sampleBirthdays";
import { createBusyDayContacts, createSampleContacts } from "./samples/sampleContacts";

function createPermissionOptions(status) {
  return {
    contactsPermission: status,
    locationPermission: status,
    notificationsPermission: status,
  };
}

function createSampleOptions(date) {
  return { contacts: createSampleContacts(date), storedEntries: createSampleBirthdayEntries(date) };
}

/** Each scenario returns the options of `createFakeServices` for the previewed date. */
export const SCENARIOS = {
  default: createSampleOptions,
  "first-run": (date) => ({
    contacts: createSampleContacts(date),
    ...createPermissionOptions("undetermined"),
  }),
  denied: (date) => ({ ...createSampleOptions(date), ...createPermissionOptions("blocked") }),
  failing: (date) => ({
    ...createSampleOptions(date),
    failingServices: [
      "contacts",
      "files",
      "linking",
      "location",
      "notifications",
      "sharing",
      "widgets",
    ],
  }),
  empty: () => ({}),
  busy: (date) => ({ contacts: createBusyDayContacts(date, 40) }),
  large: () => ({
    contacts: generateContacts(10_000),
    storedEntries: createBirthdayEntries(generateBirthdays(2000)),
  }),
};
