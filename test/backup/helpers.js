import { randomUUID } from "node:crypto";

import { addFailureControl } from "../fakes/failureControl";
import { createFakeStorage } from "../fakes/fakeStorage";
import birthdays from "../fixtures/birthdaysVersion1.json";
import contactLinks from "../fixtures/contactLinksVersion1.json";
import settings from "../fixtures/settingsVersion1.json";

export const HEADER = "name,day,month,year,phone";

export const CONTEXT = {
  now: new Date("2027-01-09T07:00:00Z"),
  currentDate: "2027-01-09",
  timeZone: "Europe/Athens",
  createId: randomUUID,
};

/** The storage from which transferFileVersion1.json was made. */
export const OLD_PHONE_ENTRIES = {
  birthdays: JSON.stringify(birthdays),
  contactLinks: JSON.stringify(contactLinks),
  settings: JSON.stringify(settings),
};

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

export function createCsvBytes(...rows) {
  return encodeText([HEADER, ...rows].join("\n"));
}

export function createStorage(storedEntries) {
  return addFailureControl(createFakeStorage({ storedEntries }));
}
