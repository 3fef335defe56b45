import { listUpcomingBirthdays } from "../../src/features/birthdays/lib/upcomingBirthdays";

function listNames(birthdays) {
  return listUpcomingBirthdays(birthdays, "2027-01-09").map(({ birthday }) => birthday.name);
}

test("orders from today through yesterday's date next year", () => {
  const birthdays = [
    { name: "Yesterday", day: 8, month: 1 },
    { name: "December", day: 1, month: 12 },
    { name: "Today", day: 9, month: 1 },
  ];
  expect(listNames(birthdays)).toEqual(["Today", "December", "Yesterday"]);
});

test("orders one date by name, whatever the case and accents", () => {
  const birthdays = ["Όλγα", "βάσω", "Άννα"].map((name) => ({ name, day: 1, month: 2 }));
  expect(listNames(birthdays)).toEqual(["Άννα", "βάσω", "Όλγα"]);
});

test("puts a favourite first on its date", () => {
  const birthdays = [
    { name: "Anna", day: 1, month: 2 },
    { name: "Zoe", day: 1, month: 2, isFavorite: true },
  ];
  expect(listNames(birthdays)).toEqual(["Zoe", "Anna"]);
});
