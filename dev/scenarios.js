import { generateContacts } from "../benchmark/generateContacts";
import { createBusyDayContacts, createSampleContacts } from "./samples/sampleContacts";

function createPermissionOptions(status) {
  return { contactsPermission: status };
}

/** Each scenario returns the options of `createFakeServices` for the previewed date. */
export const SCENARIOS = {
  default: (date) => ({ contacts: createSampleContacts(date) }),
  "first-run": (date) => ({
    contacts: createSampleContacts(date),
    ...createPermissionOptions("undetermined"),
  }),
  denied: (date) => ({
    contacts: createSampleContacts(date),
    ...createPermissionOptions("blocked"),
  }),
  failing: (date) => ({
    contacts: createSampleContacts(date),
    failingServices: ["contacts", "linking"],
  }),
  empty: () => ({}),
  busy: (date) => ({ contacts: createBusyDayContacts(date, 40) }),
  large: () => ({ contacts: generateContacts(10_000) }),
};
