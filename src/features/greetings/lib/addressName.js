/** Chooses the word that a greeting calls a person by. In doubt it gives none. */
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { hasGreekLetters, transliterateToLatin } from "../../../shared/lib/text/transliterate";
import { matchContact } from "../../contacts/lib/matchContact";
import { parseWord } from "../../contacts/lib/matching/parseWord";
import { splitIntoWords } from "../../contacts/lib/matching/splitIntoWords";
import kinshipQualifiers from "../data/kinshipQualifiers.json";
import kinshipTerms from "../data/kinshipTerms.json";
import { isForeignName, isSpellingOf } from "./nameWords";
import { getVocative } from "./vocative";

const SURNAME_PATTERN = /^(?:παπα|χατζη|papa)...|..(?:[ια]δη|ακη|[ia]di|aki)[σs]$/;

/** "GIORGOS" and "giorgos" become "Giorgos"; "McKenzie" stays. */
function capitalizeWord(word) {
  const hasOneCase = word === word.toUpperCase() || word === word.toLowerCase();
  return hasOneCase ? word[0].toUpperCase() + word.toLowerCase().slice(1) : word;
}

function formatTypedName(word) {
  return getVocative(capitalizeWord(word));
}

/** `word` is a spelling of `greekName`. A Latin one is the bearer's own, unless it has digits. */
function formatGreekName(word, greekName, isGreekText) {
  const vocative = getVocative(greekName);
  if (isGreekText) {
    const isForeign =
      isForeignName(word) && capitalizeWord(word) !== transliterateToLatin(greekName);
    return isForeign ? capitalizeWord(word) : vocative;
  }
  return /^[a-z]+$/i.test(word) ? formatTypedName(word) : transliterateToLatin(vocative);
}

/** Returns `{ typedName, matchedName }`. A name of `nameDay` wins over an earlier word. */
function findFirstName({ displayName, nameDay }, contact) {
  const match = matchContact(contact ?? { givenName: displayName });
  const variants = nameDay?.names ?? [];
  if (variants.includes(match.matchedName)) {
    return match;
  }
  const celebratedNames = splitIntoWords(displayName).map((typedName) => ({
    typedName,
    matchedName: variants.find((variant) => isSpellingOf(typedName, variant)),
  }));
  return celebratedNames.find(({ matchedName }) => matchedName) ?? match;
}

/** Handles «Μαμά», «Παππούς κινητό» and first names that the calendar does not have. */
function formatUnmatchedName(displayName, isGreekText) {
  const [word, nextWord] = splitIntoWords(displayName);
  if (word === undefined || word.length < 2) {
    return "";
  }
  const greekTerm = kinshipTerms.greek.find((term) => isSpellingOf(word, term));
  if (greekTerm || kinshipTerms.english.includes(capitalizeWord(word))) {
    // «Μαμά σπίτι» is the user's mother; «Μαμά Γιώργου» and «Μαμά μπαλέτο» are not.
    if (
      nextWord !== undefined &&
      !kinshipQualifiers.some((qualifier) => isSpellingOf(nextWord, qualifier))
    ) {
      return "";
    }
    return formatTypedName(greekTerm && (isGreekText || hasGreekLetters(word)) ? greekTerm : word);
  }
  const mayBeFirstName =
    parseWord(word).role === null &&
    !SURNAME_PATTERN.test(normalizeText(word)) &&
    !isAbbreviated(word, displayName) &&
    nextWord?.length !== 1;
  return mayBeFirstName ? formatTypedName(word) : "";
}

function isAbbreviated(word, displayName) {
  return displayName.includes(`${word}.`);
}

/**
 * Returns the name of `celebrant` in the vocative, or "" when no word is safe to use. It is always
 * the name that the user typed, so «Τάκης» and "John" never become the name of their feast.
 * `contact` is the device contact, if it has been read.
 */
export function getAddressName(celebrant, contact, isGreekText) {
  const { displayName } = celebrant;
  // A birthday has a name of its own, which may differ from that of its contact.
  const nameFields = contact?.displayName === displayName ? contact : undefined;
  const { typedName, matchedName } = findFirstName(celebrant, nameFields);
  if (typedName === null) {
    return formatUnmatchedName(nameFields ? joinNameFields(nameFields) : displayName, isGreekText);
  }
  if (isSpellingOf(typedName, matchedName)) {
    return formatGreekName(typedName, matchedName, isGreekText);
  }
  return isAbbreviated(typedName, displayName) ? "" : formatTypedName(typedName);
}

/** Puts the given name first, whatever order the phone displays. A lone surname gives "". */
function joinNameFields({ givenName, familyName }) {
  return givenName ? `${givenName} ${familyName}` : "";
}
