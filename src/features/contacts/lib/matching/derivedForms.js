import { listAbbreviations } from "./abbreviations";
import { findDoubleName, findNameWithInitial } from "./compoundWords";
import { createFormLookup } from "./createFormLookup";
import { listDiminutives } from "./diminutives";
import { listVocatives } from "./grammaticalCases";
import { listMisspellings } from "./misspellings";
import { isInitials } from "./parseWord";
import { isDifferentWord } from "./phoneticSpellings";
import { isFeminineSurname } from "./surnames";

// These forms keep the stress of the name.
const findBySimilarForm = createFormLookup((entry) =>
  listVocatives(entry).concat(listMisspellings(entry)),
);
const findByChangedEnding = createFormLookup((entry) =>
  listDiminutives(entry).concat(listAbbreviations(entry)),
);

/** Returns the entry of the popular name that `word` is an unlisted form of, or undefined. */
export function findDerivedName(word) {
  if (isInitials(word)) {
    return undefined;
  }
  const similarEntry = findBySimilarForm(word);
  if (similarEntry !== undefined && !isDifferentWord(word, similarEntry)) {
    return similarEntry;
  }
  const baseEntry = findByChangedEnding(word);
  if (baseEntry !== undefined && !isFeminineSurname(word)) {
    return baseEntry;
  }
  return findDoubleName(word) ?? findNameWithInitial(word);
}
