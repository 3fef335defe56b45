import { listNameDaysOnDate } from "../../src/features/calendar/lib/nameDays";
import { matchContact } from "../../src/features/contacts/lib/matchContact";
import { transliterateToLatin } from "../../src/shared/lib/text/transliterate";
import { createContacts } from "../../test/fakes/fakeContacts";
import contactNames from "./contactNames.json";

/** These surnames have one form for men and women. */
const SURNAMES = [
  "Παπαδήμου",
  "Σταματίου",
  "Χατζηπέτρου",
  "Λαζάρου",
  "Παπανίκου",
  "Καραγιάννου",
  "Μαυρίκου",
];

function createPhoneNumbers(numberByLabel) {
  return Object.entries(numberByLabel).map(([label, number]) => ({ number, label }));
}

const FIELDS_BY_NAME = {
  "Antonis Karras": {
    phoneNumbers: createPhoneNumbers({ mobile: "+30 690 000 0004", work: "210 000 0104" }),
  },
  Μαμά: {
    phoneNumbers: createPhoneNumbers({ mobile: "690 000 0011", home: "210 000 0111" }),
    birthday: { day: 12, month: 4, year: 1961 },
  },
  "Μαρία Οικονόμου": {
    phoneNumbers: createPhoneNumbers({ home: "210 000 0109", work: "210 000 0209" }),
    birthday: { day: 3, month: 9, year: 1988 },
  },
  "Θεία Τόνια": { phoneNumbers: [] },
  Zoe: { phoneNumbers: [], birthday: { day: 29, month: 2, year: 1996 } },
  "Giorgos P.": { birthday: { day: 21, month: 6, year: 1985 } },
  "Γιάννης Βλάχος": { birthday: { day: 8, month: 11, year: 1979 } },
  Ioanna: { birthday: { day: 30, month: 7, year: null } },
  // Apple's accounts store a birthday without a year in 1604.
  Vicky: { birthday: { day: 14, month: 10, year: 1604 } },
  "Πέτρος Χατζής": { birthday: { day: 27, month: 12, year: 2001 } },
};

/** Returns `count` names of people who celebrate on `date`, every second one in Latin letters. */
function listCelebratingNames(date, count) {
  const givenNames = listNameDaysOnDate(date).flatMap(({ id, names }) =>
    names.slice(0, 2).filter((givenName) => matchContact({ givenName }).nameDayId === id),
  );
  if (givenNames.length === 0) {
    return [];
  }
  return Array.from({ length: count }, (_, index) => {
    const name = `${givenNames[index % givenNames.length]} ${SURNAMES[index % SURNAMES.length]}`;
    return index % 2 === 0 ? name : transliterateToLatin(name);
  });
}

export function createSampleContacts(date) {
  return createContacts([...contactNames, ...listCelebratingNames(date, 2)]).map((contact) => ({
    ...contact,
    ...FIELDS_BY_NAME[contact.displayName],
  }));
}

export function createBusyDayContacts(date, celebrantCount) {
  return createContacts(listCelebratingNames(date, celebrantCount));
}
