import { getRuleDate } from "../../src/features/calendar/lib/dateRules";
import { FEASTS } from "../../src/features/calendar/lib/feasts";
import { listNameDays, listNameDaysOnDate } from "../../src/features/calendar/lib/nameDays";
import { createDate, listDates } from "../../src/shared/lib/dates";
import { normalizeText } from "../../src/shared/lib/text/normalizeText";

const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const MONOTONIC_NAME_PATTERN = /^[Α-ΩΆΈΉΊΌΎΏ][α-ωάέήίόύώϊϋΐΰ]+$/;
const MONOTONIC_TITLE_PATTERN = /^[Α-ΩΆΈΉΊΌΎΏα-ωάέήίόύώϊϋΐΰ0-9΄ ,()-]+$/;
const LATIN_NAME_PATTERN = /^[A-Z][a-z]+$/;
const ACCENTED_VOWEL_PATTERN = /[άέήίόύώΐΰ]/gi;
const VOWEL_SEQUENCE_PATTERN = /[αεηιουω]+/g;
const FEAST_FIELDS = ["id", "rule", "saint", "saintEn", "nameGroups", "secondaryNameGroupIds"];
const FIELDS_BY_RULE = {
  fixed: ["day", "month"],
  easterOffset: ["offset"],
  special: ["specialKey"],
};
const LEAP_YEAR = 2028;

const nameGroups = FEASTS.flatMap((feast) => feast.nameGroups ?? []);
const names = nameGroups.flatMap((nameGroup) => nameGroup.names);

function listIds(records) {
  return records.map((record) => record.id);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listMismatches(values, pattern) {
  return values.filter((value) => typeof value !== "string" || !pattern.test(value));
}

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function listGroupIdsOfName(name) {
  return listIds(nameGroups.filter((nameGroup) => nameGroup.names.includes(name)));
}

describe("feasts", () => {
  const leapYearDates = listDates(createDate(LEAP_YEAR, 1, 1), 366);
  const fixedFeastDates = FEASTS.filter((feast) => feast.rule === "fixed").map((feast) =>
    createDate(LEAP_YEAR, feast.month, feast.day),
  );

  test("have unique ids", () => {
    expect(listDuplicates(listIds(FEASTS))).toEqual([]);
  });

  test("have kebab-case ids", () => {
    expect(listMismatches(listIds(FEASTS), ID_PATTERN)).toEqual([]);
  });

  test("have the fields of their rule and no unknown field", () => {
    for (const feast of FEASTS) {
      const ruleFields = Object.keys(feast).filter((field) => !FEAST_FIELDS.includes(field));
      expect([feast.id, ruleFields.sort()]).toEqual([feast.id, FIELDS_BY_RULE[feast.rule]]);
    }
  });

  test("have fixed dates that exist", () => {
    expect(fixedFeastDates.filter((date) => !leapYearDates.includes(date))).toEqual([]);
  });

  test("cover every day without relying on a movable feast", () => {
    expect(leapYearDates.filter((date) => !fixedFeastDates.includes(date))).toEqual([]);
  });

  test("have a title in monotonic Greek with no Latin letter", () => {
    const titles = FEASTS.map((feast) => feast.saint);
    expect(listMismatches(titles, MONOTONIC_TITLE_PATTERN)).toEqual([]);
  });

  test("have an English title with no Greek letter", () => {
    const titles = FEASTS.map((feast) => feast.saintEn);
    expect(listMismatches(titles, /^\P{Script=Greek}+$/u)).toEqual([]);
  });

  test("refer only to name groups that exist", () => {
    const definedIds = new Set(listIds(nameGroups));
    const referencedIds = FEASTS.flatMap((feast) => feast.secondaryNameGroupIds ?? []);
    expect(referencedIds.filter((id) => !definedIds.has(id))).toEqual([]);
  });

  test("list a name group once per date rule", () => {
    const keys = listNameDays()
      .filter((nameDay) => nameDay.nameGroupId !== null)
      .map(({ nameGroupId, month, day, offset, specialKey }) =>
        JSON.stringify({ nameGroupId, month, day, offset, specialKey }),
      );
    expect(listDuplicates(keys)).toEqual([]);
  });
});

describe("name groups", () => {
  test("have unique ids", () => {
    expect(listDuplicates(listIds(nameGroups))).toEqual([]);
  });

  test("have kebab-case ids", () => {
    expect(listMismatches(listIds(nameGroups), ID_PATTERN)).toEqual([]);
  });

  test("give each everyday form one primary feast", () => {
    expect(listDuplicates(nameGroups.map((nameGroup) => nameGroup.names[0]))).toEqual([]);
  });

  test("are male or female", () => {
    const invalidGroups = nameGroups.filter(({ gender }) => !["male", "female"].includes(gender));
    expect(listIds(invalidGroups)).toEqual([]);
  });

  test("have an integer popularity from 0 to 100", () => {
    const invalidGroups = nameGroups.filter(
      ({ popularity }) => !Number.isInteger(popularity) || popularity < 0 || popularity > 100,
    );
    expect(listIds(invalidGroups)).toEqual([]);
  });

  test.each(["names", "latinNames"])("have at least one entry in %s", (field) => {
    expect(listIds(nameGroups.filter((nameGroup) => nameGroup[field].length === 0))).toEqual([]);
  });

  test("list each variant once", () => {
    expect(nameGroups.flatMap((nameGroup) => listDuplicates(nameGroup.names))).toEqual([]);
  });

  test.each([
    ["Μαρία", "Μαρίνα"],
    ["Μαρία", "Μαριάνθη"],
    ["Μάριος", "Μαρίνος"],
    ["Άννα", "Ιωάννα"],
    ["Άγγελος", "Ευάγγελος"],
    ["Αλέξιος", "Αλέξανδρος"],
    ["Αθανασία", "Αναστασία"],
    ["Ευδοκία", "Ευδοξία"],
    ["Νίκη", "Νικολέτα"],
    ["Σέργιος", "Στέργιος"],
    ["Στάθης", "Στράτος"],
    ["Στέλλα", "Στέλιος"],
  ])("keep %s apart from %s", (firstName, secondName) => {
    const groupIds = [...listGroupIdsOfName(firstName), ...listGroupIdsOfName(secondName)];
    expect(groupIds).toHaveLength(2);
    expect(listDuplicates(groupIds)).toEqual([]);
  });

  test.each([
    ["Τάκης", ["dimitris", "panagiotis"]],
    ["Βούλα", ["paraskevi", "stavroula"]],
    ["Έφη", ["efthymia", "eftychia"]],
  ])("share the ambiguous nickname %s", (nickname, expectedIds) => {
    expect(listGroupIdsOfName(nickname)).toEqual(expect.arrayContaining(expectedIds));
  });
});

describe("names", () => {
  test("number at least 3,800, ignoring accents", () => {
    expect(new Set(names.map(normalizeText)).size).toBeGreaterThanOrEqual(3800);
  });

  test("are one capitalised word in monotonic Greek with no Latin letter", () => {
    expect(listMismatches(names, MONOTONIC_NAME_PATTERN)).toEqual([]);
  });

  test("have a final sigma at the end only", () => {
    expect(names.filter((name) => /ς.|σ$/.test(name))).toEqual([]);
  });

  test("have exactly one accent when they are polysyllabic", () => {
    const invalidNames = names
      .filter((name) => countMatches(normalizeText(name), VOWEL_SEQUENCE_PATTERN) > 1)
      .filter((name) => countMatches(name, ACCENTED_VOWEL_PATTERN) !== 1);
    expect(invalidNames).toEqual([]);
  });

  test("have Latin forms that are one capitalised word", () => {
    const latinNames = nameGroups.flatMap((nameGroup) => nameGroup.latinNames);
    expect(listMismatches(latinNames, LATIN_NAME_PATTERN)).toEqual([]);
  });
});

describe("name days in 2027", () => {
  test.each([
    ["Γεώργιος", "2027-05-03"],
    ["Μαρία", "2027-08-15"],
    ["Δημήτρης", "2027-10-26"],
    ["Άννα", "2027-12-09"],
    ["Θεόδωρος", "2027-03-20"],
    ["Αναστασία", "2027-05-02"],
    ["Ηλέκτρα", "2027-06-27"],
  ])("have the primary feast of %s on %s", (name, expectedDate) => {
    const dates = listNameDays()
      .filter((nameDay) => nameDay.isPrimary && nameDay.names.includes(name))
      .map((nameDay) => getRuleDate(nameDay, 2027));
    expect(dates).toEqual([expectedDate]);
  });

  test.each([
    ["2027-01-07", ["Γιάννης", "Ιωάννα"]],
    ["2027-02-10", ["Χαράλαμπος", "Χαρά"]],
    ["2027-05-21", ["Κώστας", "Ελένη"]],
    ["2027-08-15", ["Μαρία", "Παναγιώτης"]],
    ["2027-10-26", ["Δημήτρης", "Δήμητρα"]],
  ])("start %s with %j", (date, expectedNames) => {
    const leadingNameDays = listNameDaysOnDate(date).slice(0, expectedNames.length);
    expect(leadingNameDays.map((nameDay) => nameDay.names[0])).toEqual(expectedNames);
  });

  test("do not start 28 May with Δημήτρης", () => {
    expect(listNameDaysOnDate("2027-05-28")[0].names).not.toContain("Δημήτρης");
  });
});
