import { getDuplicateKey, hasDuplicate } from "../../src/features/birthdays/lib/duplicateKey";

const NIKOS = { id: "1", name: "Νίκος Δήμου", day: 1, month: 11 };

test.each(["ΝΙΚΟΣ ΔΗΜΟΥ", "νικος δημου", " Νίκος \u00a0 Δήμου ", NIKOS.name.normalize("NFD")])(
  "gives «%s» the same key",
  (name) => {
    expect(getDuplicateKey({ ...NIKOS, name })).toBe(getDuplicateKey(NIKOS));
  },
);

test.each([{ name: "Νίκος" }, { day: 2 }, { day: 11, month: 1 }])(
  "gives %j another key",
  (changes) => {
    expect(getDuplicateKey({ ...NIKOS, ...changes })).not.toBe(getDuplicateKey(NIKOS));
  },
);

test("finds a duplicate that has another year", () => {
  expect(hasDuplicate([NIKOS], { ...NIKOS, id: "2", year: 1990 })).toBe(true);
});

test("does not count a birthday as its own duplicate", () => {
  expect(hasDuplicate([NIKOS], NIKOS)).toBe(false);
});
