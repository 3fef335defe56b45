import englishNames from "../../../src/features/calendar/data/englishNames.json";
import { getNameIndex, isRareName } from "../../../src/features/calendar/lib/nameIndex";
import abbreviations from "../../../src/features/contacts/data/abbreviations.json";
import namesUsedAsBrands from "../../../src/features/contacts/data/namesUsedAsBrands.json";
import namesUsedAsSurnames from "../../../src/features/contacts/data/namesUsedAsSurnames.json";
import phrases from "../../../src/features/contacts/data/phrases.json";
import usualMeanings from "../../../src/features/contacts/data/usualMeanings.json";
import { matchContact } from "../../../src/features/contacts/lib/matchContact";

const { entries } = getNameIndex();
const listCandidateIds = (givenName) => matchContact({ givenName }).candidateIds;

test.each([
  ["englishNames", Object.keys(englishNames)],
  ["abbreviations", Object.keys(abbreviations)],
  ["namesUsedAsBrands", namesUsedAsBrands],
  ["namesUsedAsSurnames", namesUsedAsSurnames],
  ["phrases", Object.keys(phrases)],
  ["usualMeanings", Object.entries(usualMeanings).flat()],
])("%s.json refers only to names in the calendar", (_, names) => {
  const calendarNames = new Set(entries.map((entry) => entry.name));
  expect(names.filter((name) => !calendarNames.has(name))).toEqual([]);
});

test("no word list hides the everyday form of a name that is not rare", () => {
  const hiddenEntries = entries.filter(
    (entry) =>
      entry.variantIndex === 0 &&
      !isRareName(entry) &&
      !listCandidateIds(entry.name).includes(entry.nameDay.id),
  );
  expect(hiddenEntries.map((entry) => entry.name)).toEqual([]);
});

test.each([
  ["an English equivalent", Object.values(englishNames).flat()],
  ["an abbreviation", Object.values(abbreviations)],
])("no word list hides %s", (_, words) => {
  expect(words.filter((word) => listCandidateIds(word).length === 0)).toEqual([]);
});
