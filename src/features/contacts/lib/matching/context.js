import { memoizeByWord } from "../../../../shared/lib/text/memoizeByWord";
import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { listPhoneticKeys } from "../../../../shared/lib/text/phoneticKeys";
import { hasGreekLetters } from "../../../../shared/lib/text/transliterate";
import foreignSurnames from "../../data/foreignSurnames.json";
import namesUsedAsBrands from "../../data/namesUsedAsBrands.json";
import phrases from "../../data/phrases.json";
import { isGenitive } from "./grammaticalCases";
import { isInitials } from "./parseWord";
import { hasSurnameEnding, mayBeGreekSurname } from "./surnames";
import { WORD_ROLES } from "./wordRoles";

const FOREIGN_SURNAMES = new Set(foreignSurnames);
const NAMES_USED_AS_BRANDS = new Set(namesUsedAsBrands);
const GENDER_BY_ROLE = new Map([
  [WORD_ROLES.femaleRelation, "female"],
  [WORD_ROLES.maleRelation, "male"],
]);
const OWNED_ROLES = [...GENDER_BY_ROLE.keys(), WORD_ROLES.description, WORD_ROLES.business];
const BUSINESS_ROLES = [WORD_ROLES.business, WORD_ROLES.stop];

const listKeys = memoizeByWord((word) => listPhoneticKeys(normalizeText(word)));

/** An unlisted word owns a genitive only in Greek, since "Lekkas Dimitri" is a full name. */
function mayBeOwned(word) {
  return word.role === null
    ? hasGreekLetters(word.typed) && !isInitials(word)
    : OWNED_ROLES.includes(word.role);
}

/** «Μαμά Κώστα», «Μαμά Ραφαήλ» and «Σπίτι του Άλεξ» name the owner. */
function isOwnerOf({ word, entries, isTentative }, previousWord) {
  const gender = GENDER_BY_ROLE.get(previousWord.role);
  return (
    previousWord.role === WORD_ROLES.possessive ||
    (gender !== undefined && entries.every((entry) => entry.nameDay.gender !== gender)) ||
    (isTentative && mayBeOwned(previousWord) && isGenitive(word, entries[0]))
  );
}

/** The second word of «κ. Πετράκης» and of "Kevin Thomas" is a surname. */
function isSurnameAfter({ word, entries, isTentative }, previousWord) {
  if (previousWord.role === WORD_ROLES.title || isInitials(previousWord)) {
    return hasSurnameEnding(entries[0]);
  }
  return (
    previousWord.role === null &&
    (isTentative || FOREIGN_SURNAMES.has(word.spelling)) &&
    !mayBeGreekSurname(previousWord)
  );
}

/** "Olympia Travel" is a business, while «Μαρία τράπεζα» works at one. */
function mayNameBusiness({ entries, isTentative }) {
  return isTentative || NAMES_USED_AS_BRANDS.has(entries[0].name);
}

function mayStartPhrase({ entries }) {
  return entries[0].name in phrases;
}

/** «Αγάπη μου» and «Μαρίνα Ζέας» are not people with those names. */
function formsPhrase({ entries }, nextWord) {
  const nextKeys = listKeys(nextWord.typed);
  return phrases[entries[0].name].some((secondWord) => nextKeys.includes(listKeys(secondWord)[0]));
}

export function isRuledOutByPreviousWord(match, previousWord) {
  return (
    isOwnerOf(match, previousWord) ||
    isSurnameAfter(match, previousWord) ||
    (BUSINESS_ROLES.includes(previousWord.role) && mayNameBusiness(match))
  );
}

export function isRuledOutByNextWord(match, nextWord) {
  return (
    (GENDER_BY_ROLE.has(nextWord.role) && isGenitive(match.word, match.entries[0])) ||
    (BUSINESS_ROLES.includes(nextWord.role) && mayNameBusiness(match)) ||
    (mayStartPhrase(match) && formsPhrase(match, nextWord))
  );
}

/** Tells whether any next word can rule `match` out. If none can, that word need not be parsed. */
export function dependsOnNextWord(match) {
  return mayNameBusiness(match) || mayStartPhrase(match);
}
