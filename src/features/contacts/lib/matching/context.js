import { getNameIndex } from "../../../calendar/lib/nameIndex";
import namesUsedAsBrands from "../../data/namesUsedAsBrands.json";
import phrases from "../../data/phrases.json";
import { isGenitive } from "./grammaticalCases";
import { parseWord } from "./parseWord";
import { hasSurnameEnding, mayBeGreekSurname } from "./surnames";
import { WORD_ROLES } from "./wordRoles";

const NAMES_USED_AS_BRANDS = new Set(namesUsedAsBrands);
const GENDER_BY_ROLE = new Map([
  [WORD_ROLES.femaleRelation, "female"],
  [WORD_ROLES.maleRelation, "male"],
]);
const OWNED_ROLES = [...GENDER_BY_ROLE.keys(), WORD_ROLES.description, WORD_ROLES.business];
const BUSINESS_ROLES = [WORD_ROLES.business, WORD_ROLES.stop];
const MAX_INITIALS_LENGTH = 2;

/** «Μαμά Κώστα», «Μαμά Ραφαήλ» and «Σπίτι του Άλεξ» name the owner. */
function isOwnerOfPreviousWord({ word, entries, isTentative }, { role }) {
  const gender = GENDER_BY_ROLE.get(role);
  return (
    role === WORD_ROLES.possessive ||
    (gender !== undefined && entries.every((entry) => entry.nameDay.gender !== gender)) ||
    (isTentative && OWNED_ROLES.includes(role) && isGenitive(word, entries[0]))
  );
}

/** The second word of «κ. Πετράκης» and of "Kevin Thomas" is a surname. */
function isSurnameAfter({ word, entries, isTentative }, previousWord) {
  if (previousWord.role !== null) {
    return previousWord.role === WORD_ROLES.title && hasSurnameEnding(entries[0]);
  }
  return (
    (isTentative || getNameIndex().entriesByEnglishName.has(word.spelling)) &&
    previousWord.typed.length > MAX_INITIALS_LENGTH &&
    !mayBeGreekSurname(previousWord)
  );
}

/** "Olympia Travel" is a business, while «Μαρία τράπεζα» works at one. */
function mayNameBusiness({ entries, isTentative }) {
  return isTentative || NAMES_USED_AS_BRANDS.has(entries[0].name);
}

/** «Αγάπη μου» and «Μαρίνα Ζέας» are not people with those names. */
function formsPhrase({ entries }, nextWord) {
  const secondWords = phrases[entries[0].name] ?? [];
  return secondWords.some((word) =>
    nextWord.phoneticKeys.includes(parseWord(word).phoneticKeys[0]),
  );
}

export function isRuledOutByPreviousWord(match, previousWord) {
  return (
    isOwnerOfPreviousWord(match, previousWord) ||
    isSurnameAfter(match, previousWord) ||
    (BUSINESS_ROLES.includes(previousWord.role) && mayNameBusiness(match))
  );
}

export function isRuledOutByNextWord(match, nextWord) {
  return (
    (GENDER_BY_ROLE.has(nextWord.role) && isGenitive(match.word, match.entries[0])) ||
    (BUSINESS_ROLES.includes(nextWord.role) && mayNameBusiness(match)) ||
    formsPhrase(match, nextWord)
  );
}

/** Tells whether any next word can rule `match` out. If none can, that word need not be parsed. */
export function dependsOnNextWord(match) {
  return mayNameBusiness(match) || match.entries[0].name in phrases;
}
