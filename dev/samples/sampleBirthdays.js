import {
  addDays,
  getDayOfMonth,
  getDaysInMonth,
  getMonth,
  getYear,
} from "../../src/shared/lib/dates";
import { createBirthdayEntries } from "../../test/birthdays/birthdayEntries";

const SAMPLE_PEOPLE = [
  { name: "Ελένη Δήμου", daysLeft: 0, age: 37, phone: "690 000 0101" },
  { name: "Παππούς", daysLeft: 5, age: 81, phone: "210 000 0102", isFavorite: true },
  { name: "Σοφία Λάμπρου", daysLeft: 16, age: 29, phone: "+30 690 000 0103" },
  { name: "Νονά", daysLeft: 28, phone: "690 000 0104" },
  { name: "Νικόλας", daysLeft: 42, age: 11 },
  { name: "Δανάη Ρήγα", daysLeft: 47, age: 44, phone: "690 000 0106" },
  { name: "Alex Pappas", daysLeft: 103, age: 52, phone: "+1 202 555 0107" },
  { name: "Θεία Κατερίνα", daysLeft: 230 },
];

function createSampleBirthday({ daysLeft, age, ...fields }, currentDate) {
  const date = addDays(currentDate, daysLeft);
  const day = getDayOfMonth(date);
  const month = getMonth(date);
  const hasYear = age !== undefined && day <= getDaysInMonth(getYear(date) - age, month);
  return { ...fields, day, month, year: hasYear ? getYear(date) - age : null };
}

/** Returns `storedEntries` with sample birthdays, the first of them on `date`. */
export function createSampleBirthdayEntries(date) {
  return createBirthdayEntries(SAMPLE_PEOPLE.map((person) => createSampleBirthday(person, date)));
}
