import { getNameIndex } from "../../../calendar/lib/nameIndex";
import namesUsedAsBrands from "../../data/namesUsedAsBrands.json";
import phrases from "../../data/phrases.json";
import { isGenitive } from "./grammaticalCases";
import { parseWord } from "./parseWord";
import { mayBeGreekSurname } from "./surnames";
import { WORD_ROLES } from "./wordRoles";

const NAMES_USED_AS_BRANDS = new Set(namesUsedAsBrands);
const OWNED_ROLES = [WORD_ROLES.relation, WORD_ROLES.description, WORD_ROLES.business];
const BUSINESS_ROLES = [WORD_ROLES.business, WORD_ROLES.stop];
const MAX_INITIALS_LENGTH = 2;

function parseWordAt(typedWords, wordIndex) {
  return wordIndex in typedWords ? parseWord(typedWords[wordIndex]) : undefined;
}

/** «Μαμά Κώστα» and «Κώστα μαμά» are not Κώστας. */
function isPossessive({ word, entries, isTentative }, typedWords, wordIndex) {
  return (
    isTentative &&
    isGenitive(word, entries[0]) &&
    (OWNED_ROLES.includes(parseWordAt(typedWords, wordIndex - 1)?.role) ||
      parseWordAt(typedWords, wordIndex + 1)?.role === WORD_ROLES.relation)
  );
}

/** «Αγάπη μου» and «Μαρίνα Ζέας» are not people of those names. */
function startsPhrase({ entries }, typedWords, wordIndex) {
  const secondWords = phrases[entries[0].name];
  const nextKeys = secondWords && parseWordAt(typedWords, wordIndex + 1)?.phoneticKeys;
  return (
    nextKeys !== undefined &&
    secondWords.some((word) => nextKeys.includes(parseWord(word).phoneticKeys[0]))
  );
}

/** "Olympia Travel" is a business, while «Μαρία τράπεζα» works at one. */
function namesBusiness({ entries, isTentative }, typedWords, wordIndex) {
  return (
    (isTentative || NAMES_USED_AS_BRANDS.has(entries[0].name)) &&
    (BUSINESS_ROLES.includes(parseWordAt(typedWords, wordIndex - 1)?.role) ||
      BUSINESS_ROLES.includes(parseWordAt(typedWords, wordIndex + 1)?.role))
  );
}

/** In "Kevin Thomas", the unknown first word is the first name. */
function isForeignSurname({ word, isTentative }, typedWords, wordIndex) {
  if (wordIndex === 0 || !(isTentative || getNameIndex().entriesByEnglishName.has(word.spelling))) {
    return false;
  }
  const previousWord = parseWord(typedWords[wordIndex - 1]);
  return (
    previousWord.role === null &&
    previousWord.spelling.length > MAX_INITIALS_LENGTH &&
    !mayBeGreekSurname(previousWord)
  );
}

/** Tells whether the words around `typedWords[wordIndex]` let `match` be the contact's own name. */
export function isNameInContext(match, typedWords, wordIndex) {
  return !(
    isPossessive(match, typedWords, wordIndex) ||
    startsPhrase(match, typedWords, wordIndex) ||
    namesBusiness(match, typedWords, wordIndex) ||
    isForeignSurname(match, typedWords, wordIndex)
  );
}

/** Tells whether `isNameInContext` can be false for `match` when its word is the first. */
export function dependsOnLaterWords({ entries, isTentative }) {
  return isTentative || entries[0].name in phrases || NAMES_USED_AS_BRANDS.has(entries[0].name);
}
