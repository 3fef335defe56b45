import { validateBirthday } from "../../src/features/birthdays/lib/validateBirthday";

const CURRENT_DATE = "2027-01-09";
const ELENI = { name: "Ελένη", day: 5, month: 3, year: 1990, phone: "+30 690 000 0001" };

function validateChanges(changes) {
  return validateBirthday({ ...ELENI, ...changes }, CURRENT_DATE);
}

test("parses padded text fields", () => {
  const input = {
    name: " Ελένη ",
    day: "05",
    month: " 3 ",
    year: "1990.0",
    phone: ` ${ELENI.phone}`,
  };
  expect(validateBirthday(input, CURRENT_DATE)).toEqual({ birthday: ELENI, errors: {} });
});

test("returns null for an empty year and phone", () => {
  expect(validateChanges({ year: "", phone: " " }).birthday).toMatchObject({
    year: null,
    phone: null,
  });
});

test("composes decomposed accents", () => {
  expect(validateChanges({ name: "Ελένη".normalize("NFD") }).birthday.name).toBe("Ελένη");
});

test("reports every invalid field and returns no birthday", () => {
  expect(validateBirthday({}, CURRENT_DATE)).toEqual({
    birthday: null,
    errors: { name: "required", day: "required", month: "required" },
  });
});

test.each([
  ["one letter", { name: "Ε" }],
  ["60 letters", { name: "ά".repeat(60) }],
  ["60 decomposed letters", { name: "ά".repeat(60).normalize("NFD") }],
  ["60 emoji", { name: "🎂".repeat(60) }],
  ["56 letters and 4 composite emoji", { name: `${"α".repeat(56)}🇬🇷❤️👍🏽👨‍👩‍👧` }],
  ["29 February of a leap year", { day: 29, month: 2, year: 2000 }],
  ["29 February without a year", { day: 29, month: 2, year: null }],
  ["1 January 1900", { day: 1, month: 1, year: 1900 }],
  ["a birth today", { day: 9, month: 1, year: 2027 }],
  ["a phone of 30 characters", { phone: "1".repeat(30) }],
])("accepts %s", (_description, changes) => {
  expect(validateChanges(changes).errors).toEqual({});
});

test.each([
  ["a name of spaces", { name: "   " }, { name: "required" }],
  ["an invisible name", { name: "\u200b\u200e" }, { name: "required" }],
  ["61 letters", { name: "α".repeat(61) }, { name: "tooLong" }],
  ["61 emoji", { name: "🎂".repeat(61) }, { name: "tooLong" }],
  ["one letter with 500 marks", { name: `x${"\u0301".repeat(500)}` }, { name: "tooLong" }],
  ["day 0", { day: 0 }, { day: "invalid" }],
  ["day 32", { day: 32 }, { day: "invalid" }],
  ["day 5.5", { day: "5.5" }, { day: "invalid" }],
  ["day 1e1", { day: "1e1" }, { day: "invalid" }],
  ["31 April", { day: 31, month: 4 }, { day: "notInMonth" }],
  ["30 February without a year", { day: 30, month: 2, year: null }, { day: "notInMonth" }],
  ["29 February 1990", { day: 29, month: 2 }, { day: "notLeapYear" }],
  ["29 February 1900", { day: 29, month: 2, year: 1900 }, { day: "notLeapYear" }],
  ["month 13", { month: 13 }, { month: "invalid" }],
  ["a two-digit year", { year: "90" }, { year: "invalid" }],
  ["a year of letters", { year: "abcd" }, { year: "invalid" }],
  ["1899", { year: 1899 }, { year: "tooEarly" }],
  ["next year", { year: 2028 }, { year: "future" }],
  ["a birth tomorrow", { day: 10, month: 1, year: 2027 }, { year: "future" }],
  ["next year without a day", { day: "", year: 2028 }, { day: "required", year: "future" }],
  ["a phone of 31 characters", { phone: "1".repeat(31) }, { phone: "tooLong" }],
])("rejects %s", (_description, changes, expectedErrors) => {
  expect(validateChanges(changes).errors).toEqual(expectedErrors);
});
