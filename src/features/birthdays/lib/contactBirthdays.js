import { groupBy } from "../../../shared/lib/groupBy";
import { getNumberKey } from "../../contacts/lib/contactFingerprint";
import { findContact, resolveContact } from "../../contacts/lib/resolveContact";
import { createContactFields } from "./contactFields";
import { getDayMonthKey, getDuplicateKey } from "./duplicateKey";
import { validateBirthday } from "./validateBirthday";

/** A year that fails validation is dropped. That includes 1604, Apple's marker for no year. */
function createCandidate(contact, { day, month, year }, currentDate) {
  const fields = { ...createContactFields(contact), day, month };
  const birthday =
    validateBirthday({ ...fields, year }, currentDate).birthday ??
    validateBirthday(fields, currentDate).birthday;
  return birthday && { ...fields, ...birthday };
}

/** Returns a valid birthday for each of `contacts` that has one, in their order. */
function listCandidates(contacts, contactBirthdays, currentDate) {
  const datesByContact = groupBy(contactBirthdays, ({ contactId }) =>
    findContact(contactId, contacts),
  );
  return contacts
    .filter((contact) => datesByContact.has(contact))
    .flatMap(
      (contact) => createCandidate(contact, datesByContact.get(contact)[0], currentDate) ?? [],
    );
}

function isSameNumber(firstNumber, secondNumber) {
  return (
    firstNumber !== null &&
    secondNumber !== null &&
    getNumberKey({ number: firstNumber }) === getNumberKey({ number: secondNumber })
  );
}

/**
 * Compares the dates of `contacts.listBirthdays()` with the `storedBirthdays`. Returns the
 * `existingCount` of people who are stored already, and `{ candidate, similarName }` for each of
 * the `newPeople`. `similarName` is that of a stored birthday with the same date and phone.
 */
export function compareContactBirthdays({
  contacts,
  contactBirthdays,
  storedBirthdays,
  currentDate,
}) {
  const linkedContactIds = new Set(
    storedBirthdays.map((birthday) => resolveContact(birthday, contacts)?.id),
  );
  const storedKeys = new Set(storedBirthdays.map(getDuplicateKey));
  const storedByDayMonth = groupBy(storedBirthdays, getDayMonthKey);
  const listOnSameDate = (candidate) => storedByDayMonth.get(getDayMonthKey(candidate)) ?? [];

  function isStored(candidate) {
    return (
      linkedContactIds.has(candidate.contactId) ||
      storedKeys.has(getDuplicateKey(candidate)) ||
      // A renamed contact without a number no longer resolves, but keeps its id and its date.
      listOnSameDate(candidate).some(({ contactId }) => contactId === candidate.contactId)
    );
  }

  // Several accounts on a phone can each hold a copy of one person.
  const copyLists = [
    ...groupBy(listCandidates(contacts, contactBirthdays, currentDate), getDuplicateKey).values(),
  ];
  const newPeople = copyLists
    .filter((copies) => !copies.some(isStored))
    .map(([candidate]) => ({
      candidate,
      similarName:
        listOnSameDate(candidate).find(({ phone }) => isSameNumber(phone, candidate.phone))?.name ??
        null,
    }));
  return { newPeople, existingCount: copyLists.length - newPeople.length };
}
