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
  return createContacts([...contactNames, ...listCelebratingNames(date, 2)]);
}

export function createBusyDayContacts(date, celebrantCount) {
  return createContacts(listCelebratingNames(date, celebrantCount));
}
