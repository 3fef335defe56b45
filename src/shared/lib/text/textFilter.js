/** A query word finds a text word when one of its terms starts one of the text word's terms. */
import { memoizeByWord } from "./memoizeByWord";
import { normalizeText } from "./normalizeText";
import { listPhoneticKeys } from "./phoneticKeys";
import { transliterateToLatin } from "./transliterate";

const MAX_QUERY_LENGTH = 100;
// Digits and the letters of every alphabet. The gaps are punctuation, symbols and emoji.
const WORD_PATTERN = /[0-9a-zß-\u0373\u0388-\u1ffc\u3040-\ud7ff]+/g;

function splitIntoNormalizedWords(text) {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

/** Returns the distinct, normalised words at the start of `query`. */
export function listQueryWords(query) {
  return [...new Set(splitIntoNormalizedWords(query.trim().slice(0, MAX_QUERY_LENGTH)))];
}

function listQueryTerms(word) {
  return listPhoneticKeys(word).concat(word);
}

/** The Latin spelling serves half-typed digraphs: "at" starts "athina", but AT is not in AQINA. */
function listTextTerms(word) {
  return listQueryTerms(word).concat(transliterateToLatin(word));
}

const joinTerms = memoizeByWord((word) => ` ${listTextTerms(word).join(" ")}`);

function createRow(item, text) {
  return { item, terms: splitIntoNormalizedWords(text).map(joinTerms).join("") };
}

function filterRows(rows, queryWord) {
  // Terms have only letters and digits, so they need no escaping.
  const pattern = new RegExp(` (?:${listQueryTerms(queryWord).join("|")})`);
  return rows.filter((row) => pattern.test(row.terms));
}

/**
 * Returns a function from a query to the `items`, in their order, in which every query word starts
 * a word of `getText(item)`, in either alphabet. An empty query returns all items, and a query of
 * symbols alone is looked for as it is. The first query of letters indexes every item.
 */
export function createTextFilter(items, getText) {
  let rows = null;

  return function filterItems(query) {
    const queryWords = listQueryWords(query);
    if (queryWords.length === 0) {
      const symbols = query.trim();
      return symbols === "" ? items : items.filter((item) => getText(item).includes(symbols));
    }
    rows ??= items.map((item) => createRow(item, getText(item)));
    return queryWords.reduce(filterRows, rows).map((row) => row.item);
  };
}
