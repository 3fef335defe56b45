import { getNameDayDate, listNameDays } from "../../src/features/calendar/lib/nameDays";
import {
  searchFeasts,
  searchNameDays,
  suggestNameDays,
} from "../../src/features/calendar/lib/searchNameDays";
import { transliterateToLatin } from "../../src/shared/lib/text/transliterate";

const listNames = (results) => results.map((result) => result.matchedName);

describe("searchNameDays", () => {
  test.each(["γιωργ", "ΓΙΏΡΓΟΣ", "yorg", "giwrgos", "George", "St George"])(
    "%s puts St George first",
    (query) => {
      const [{ nameDay, matchedName }] = searchNameDays(query);
      expect([matchedName, getNameDayDate(nameDay, 2025)]).toEqual(["Γιώργος", "2025-04-23"]);
    },
  );

  test("puts an exact match before a more popular prefix match", () => {
    expect(listNames(searchNameDays("Χαρά")).slice(0, 2)).toEqual(["Χαρά", "Χαράλαμπος"]);
  });

  test("orders prefix matches by popularity", () => {
    expect(listNames(searchNameDays("μαρ")).slice(0, 2)).toEqual(["Μαρία", "Μαρίνα"]);
  });

  test("puts a main name before a minor variant of a more popular name", () => {
    expect(searchNameDays("μπ")[0].matchedName).toBe("Μπάμπης");
  });

  test.each([
    ["at", "Αθανάσιος"],
    ["ε", "Ευάγγελος"],
    ["c", "Χρήστος"],
  ])("%s, which ends inside a digraph, finds %s", (query, expected) => {
    expect(listNames(searchNameDays(query))).toContain(expected);
  });

  test("finds an English name by its prefix", () => {
    expect(searchNameDays("hele")[0].matchedName).toBe("Ελένη");
  });

  test("returns a name group once, on its primary feast", () => {
    const results = searchNameDays("Δημήτρ").filter(({ nameDay }) =>
      nameDay.names.includes("Δημήτρης"),
    );
    expect(results.map(({ nameDay }) => getNameDayDate(nameDay, 2027))).toEqual(["2027-10-26"]);
  });

  test("returns each meaning of a nickname", () => {
    const everydayNames = searchNameDays("Τάκης").map(({ nameDay }) => nameDay.names[0]);
    expect(everydayNames).toEqual(expect.arrayContaining(["Δημήτρης", "Παναγιώτης"]));
  });

  test("finds every name group by the Latin spelling that the app shows", () => {
    const isFound = (nameDay) =>
      searchNameDays(transliterateToLatin(nameDay.names[0])).some(
        (result) => result.nameDay === nameDay,
      );
    const missingNameDays = listNameDays().filter(
      (nameDay) => nameDay.isPrimary && !isFound(nameDay),
    );
    expect(missingNameDays.map((nameDay) => nameDay.names[0])).toEqual([]);
  });

  test("bounds the result count", () => {
    expect(searchNameDays("α")).toHaveLength(50);
  });
});

describe("searchFeasts", () => {
  test.each(["κοίμηση θεοτ", "dormition", "koimisi theot"])("%s finds 15 August", (query) => {
    expect(getNameDayDate(searchFeasts(query)[0], 2027)).toBe("2027-08-15");
  });

  test('reads "Saint" as "St"', () => {
    expect(getNameDayDate(searchFeasts("Saint Nicholas")[0], 2027)).toBe("2027-12-06");
  });

  test("returns a feast of several name groups once", () => {
    expect(searchFeasts("Κωνσταντίνος και Ελένη")).toHaveLength(1);
  });
});

describe("suggestNameDays", () => {
  test.each([
    ["Γιώρκος", "Γιώργος"],
    ["Dinitres", "Δημήτρης"],
  ])("suggests for %s the name %s", (query, expected) => {
    expect(listNames(suggestNameDays(query))).toContain(expected);
  });

  test("suggests nothing for a word far from every name", () => {
    expect(suggestNameDays("Wolfgang")).toEqual([]);
  });
});

describe.each([searchNameDays, searchFeasts, suggestNameDays])("%p", (search) => {
  test.each([
    ["a blank query", " "],
    ["regular-expression symbols", "(.*)+[\\^$"],
    ["10,000 characters", "xh".repeat(5000)],
  ])("finds nothing for %s", (_, query) => {
    expect(search(query)).toEqual([]);
  });
});
