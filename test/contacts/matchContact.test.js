import fc from "fast-check";
import { findNameDay, getNameDayDate } from "../../src/features/calendar/lib/nameDays";
import { matchContact } from "../../src/features/contacts/lib/matchContact";
import tuningCases from "../fixtures/tuningContactNames.json";
import { scoreMatching } from "../helpers/scoreMatching";

const getDate = (nameDayId) => getNameDayDate(findNameDay(nameDayId), 2027);
const matchText = (givenName, options) => matchContact({ givenName }, options);

describe("result", () => {
  test("has the primary feast of a name with several", () => {
    expect(getDate(matchText("Δημήτρης").nameDayId)).toBe("2027-10-26");
  });

  test.each([
    ["Antonis Karras", "Αντώνης", "Antonis"],
    ["Ioanna", "Ιωάννα", "Ioanna"],
    ["John", "Γιάννης", "John"],
    ["Θεία Τόνια", "Τόνια", "Τόνια"],
    ["Κύριε Γιώργο", "Γιώργος", "Γιώργο"],
    ["Kon/nos", "Κωνσταντίνος", "Konstantinos"],
  ])("of %s has the Greek nominative %s and the typed word %s", (text, matchedName, typedName) => {
    expect(matchText(text)).toMatchObject({ matchedName, typedName });
  });

  test.each([{}, { givenName: null, familyName: null }, { givenName: " " }])(
    "is empty for %j",
    (contact) => {
      expect(matchContact(contact)).toEqual({
        nameDayId: null,
        matchedName: null,
        typedName: null,
        candidateIds: [],
      });
    },
  );

  test("has only primary NameDays, whatever the text", () => {
    const letters = fc.constantFrom(..."αηιοςΜνκάaeihnsxMPK38@/. '\u0301");
    const texts = fc.oneof(fc.string({ unit: letters }), fc.string({ unit: "binary" }));
    fc.assert(
      fc.property(texts, (text) =>
        matchText(text).candidateIds.every((id) => findNameDay(id).isPrimary),
      ),
      { numRuns: 2000 },
    );
  });
});

describe("name fields", () => {
  test("prefers the given name", () => {
    expect(matchContact({ givenName: "Νίκος", familyName: "Θωμάς" }).matchedName).toBe("Νίκος");
  });

  test.each(["Παπαδόπουλος", "Πετράκης", null])("reads the family name after %s", (givenName) => {
    expect(matchContact({ givenName, familyName: "Νίκος" }).matchedName).toBe("Νίκος");
  });

  test("reads a place that is split across the fields", () => {
    expect(matchContact({ givenName: "Μαρίνα", familyName: "Ζέας" }).nameDayId).toBeNull();
  });

  test("finds a name before 10,000 characters of notes", () => {
    expect(matchText(`Θεία Μαρία ${"xh".repeat(5000)}`).matchedName).toBe("Μαρία");
  });
});

describe("nicknames", () => {
  test("offers the meanings of Τάκης and does not guess", () => {
    const { nameDayId, candidateIds } = matchText("Τάκης");
    expect(nameDayId).toBeNull();
    expect(candidateIds.map(getDate)).toEqual(["2027-10-26", "2027-08-15", "2027-12-25"]);
  });

  test("chooses a meaning that is far more popular", () => {
    expect(getDate(matchText("Ντίνος").nameDayId)).toBe("2027-05-21");
  });

  test("chooses a listed usual meaning", () => {
    expect(getDate(matchText("Πόπη").nameDayId)).toBe("2027-06-08");
  });

  test("chooses between meanings that share a feast", () => {
    expect(getDate(matchText("Chris").nameDayId)).toBe("2027-12-25");
  });
});

describe("with English names off", () => {
  const options = { englishNamesEnabled: false };

  test.each(["John", "Helen", "Jim", "Bill", "Gus", "George", "Nick", "Michael"])(
    "%s has no match",
    (text) => {
      expect(matchText(text).nameDayId).not.toBeNull();
      expect(matchText(text, options).nameDayId).toBeNull();
    },
  );

  test("Greeklish still matches", () => {
    expect(matchText("Yannis", options).matchedName).toBe("Γιάννης");
  });
});

test.each([
  ["Marina", "Maria"],
  ["Niki", "Nikos"],
  ["Stella", "Stelios"],
  ["Harris", "Iris"],
  ["Xara", "Sara"],
  ["Xenia", "Xristina"],
  ["Manos", "Minas"],
  ["Thanos", "Panos"],
  ["Χρήστος", "Χρύσα"],
  ["Μάριος", "Μαρίνος"],
  ["Άγγελος", "Ευάγγελος"],
  ["Αθανασία", "Αναστασία"],
  ["Ευδοκία", "Ευδοξία"],
  ["Σέργιος", "Στέργιος"],
  ["Κώστας", "Κοσμάς"],
  ["Αλέξιος", "Αλέξανδρος"],
])("keeps %s and %s apart", (firstName, secondName) => {
  const [first, second] = [matchText(firstName), matchText(secondName)];
  expect([first.matchedName, second.matchedName]).not.toContain(null);
  expect(first.candidateIds.filter((id) => second.candidateIds.includes(id))).toEqual([]);
});

describe("on the tuning set", () => {
  const score = scoreMatching(tuningCases);

  test("finds at least 99% of names", () => {
    expect(score.hitRate).toBeGreaterThanOrEqual(0.99);
  });

  test("matches at most 0.5% of names wrongly", () => {
    expect(score.wrongRate).toBeLessThanOrEqual(0.005);
  });

  test("matches at most 1% of non-names", () => {
    expect(score.falsePositiveRate).toBeLessThanOrEqual(0.01);
  });

  test("gives decomposed text the same result", () => {
    const texts = Object.values(tuningCases).flatMap(Object.keys);
    const differs = (text) =>
      matchText(text).nameDayId !== matchText(text.normalize("NFD")).nameDayId;
    expect(texts.filter(differs)).toEqual([]);
  });
});
