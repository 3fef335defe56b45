import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { listPhoneticKeys } from "../../../../shared/lib/text/phoneticKeys";
import { hasGreekLetters, transliterateToLatin } from "../../../../shared/lib/text/transliterate";
import { getNameIndex } from "../../../calendar/lib/nameIndex";
import abbreviations from "../../data/abbreviations.json";
import { listSimilarNames } from "./similarNames";

const FULL_SPELLING_BY_ABBREVIATION = new Map(
  Object.entries(abbreviations).flatMap(([name, shortForms]) =>
    shortForms.map((shortForm) => [normalizeText(shortForm), normalizeText(name)]),
  ),
);

/** Returns the entries of the name that `word` shortens: «Δημ.» is Δημήτριος. */
export function findAbbreviatedName(word) {
  return getNameIndex().entriesBySpelling.get(FULL_SPELLING_BY_ABBREVIATION.get(word.spelling));
}

/** Returns the name that «Κων/νος» contracts, in the alphabet of `start`, or undefined. */
export function expandContraction(start, end) {
  for (const key of listPhoneticKeys(normalizeText(`${start}/${end}`))) {
    const [startKey, endKey] = key.split("/");
    const entry = listSimilarNames(key).find(
      ({ phoneticKey }) =>
        phoneticKey.length >= key.length &&
        phoneticKey.startsWith(startKey) &&
        phoneticKey.endsWith(endKey),
    );
    if (entry) {
      return hasGreekLetters(start) ? entry.name : transliterateToLatin(entry.name);
    }
  }
  return undefined;
}
