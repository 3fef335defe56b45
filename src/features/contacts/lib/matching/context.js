import { getNameIndex } from "../../../calendar/lib/nameIndex";
import namesUsedAsBrands from "../../data/namesUsedAsBrands.json";
import phrases from "../../data/phrases.json";
import { isGenitive } from "./grammaticalCases";
import { parseWord } from "./parseWord";
import { mayBeGreekSurname } from "./surnames";
import { WORD_ROLES } from "./wordRoles";

const NAMES_USED_AS_BRANDS = new Set(namesUsedAsBrands);
const OWNED_ROLES = [WORD_ROLES.relation, WORD_ROLES.description, WORD_ROLES.business];
const MAX_INITIALS_LENGTH = 2;

function parseWordAt(typedWords, wordIndex) {
  return wordIndex in typedWords ? parseWord(typedWords[wordIndex]) : undefined;
}

/** «Μαμά Κώστα» and «Κώστα μαμά» are not Κώστας. */
function isPossessive(match, typedWords, wordIndex) {
  return (
    isGenitive(match) &&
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
function namesBusiness({ entries, isTentative }, typedWords) {
  return (
    (isTentative || NAMES_USED_AS_BRANDS.has(entries[0].name)) &&
    typedWords
      .map(parseWord)
      .some(({ role }) => role === WORD_ROLES.business || role === WORD_ROLES.stop)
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
    namesBusiness(match, typedWords) ||
    isForeignSurname(match, typedWords, wordIndex)
  );
}
