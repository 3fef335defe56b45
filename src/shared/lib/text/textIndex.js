/** A query word finds a text word when one of its terms starts one of the text word's terms. */
import { mapInChunks, yieldToEventLoop } from "../chunks";
import { memoizeByWord } from "./memoizeByWord";
import { normalizeText } from "./normalizeText";
import { listPhoneticKeys } from "./phoneticKeys";
import { transliterateToLatin } from "./transliterate";

const MAX_QUERY_LENGTH = 100;
// Digits and the letters of every alphabet. The gaps are punctuation, symbols and emoji.
const WORD_PATTERN = /[0-9a-zß-\u0373\u0388-\u1ffc\u3040-\ud7ff]+/g;
const NUMBER_PATTERN = /^\d+$/;
const POSSESSIVE_PATTERN = /['’]s\b/g;

function splitIntoNormalizedWords(text) {
  return normalizeText(text).replace(POSSESSIVE_PATTERN, "s").match(WORD_PATTERN) ?? [];
}

/** Returns the distinct, normalised words at the start of `query`. */
export function listQueryWords(query) {
  return [...new Set(splitIntoNormalizedWords(query.trim().slice(0, MAX_QUERY_LENGTH)))];
}

/** A digit stands for a letter only inside a word, as in "8anasis". */
function listQueryTerms(word) {
  return NUMBER_PATTERN.test(word) ? [word] : listPhoneticKeys(word).concat(word);
}

/** The Latin spelling serves half-typed digraphs: "at" starts "athina", but AT is not in AQINA. */
function listTextTerms(word) {
  return listQueryTerms(word).concat(transliterateToLatin(word));
}

const joinTerms = memoizeByWord((word) => ` ${listTextTerms(word).join(" ")}`);

// Terms have only letters and digits, so they need no escaping.
function createWordPattern(queryWord) {
  return new RegExp(` (?:${listQueryTerms(queryWord).join("|")})`);
}

/** Makes `items` searchable by the words of `getText(item)`, in either alphabet. */
export function createTextIndex(items, getText) {
  const rows = items.map((item) => ({ item, terms: null }));

  function getTerms(row) {
    row.terms ??= splitIntoNormalizedWords(getText(row.item)).map(joinTerms).join("");
    return row.terms;
  }

  function collectItems(matchesRow, maxCount) {
    const foundItems = [];
    for (let index = 0; index < rows.length && foundItems.length < maxCount; index++) {
      if (matchesRow(rows[index])) {
        foundItems.push(rows[index].item);
      }
    }
    return foundItems;
  }

  return {
    /** Computes the terms in short tasks, so that the first keystroke does not have to. */
    async prepareTerms() {
      await yieldToEventLoop();
      await mapInChunks(rows, getTerms);
    },

    /**
     * Returns the items, in their order, in which every word of `query` starts a word. An empty
     * query finds all items, and a query of symbols alone is looked for as it is.
     */
    findItems(query, maxCount = Infinity) {
      const [firstPattern, ...otherPatterns] = listQueryWords(query).map(createWordPattern);
      if (firstPattern === undefined) {
        const symbols = query.trim();
        return collectItems(
          ({ item }) => symbols === "" || getText(item).includes(symbols),
          maxCount,
        );
      }
      return collectItems(
        (row) =>
          firstPattern.test(getTerms(row)) &&
          otherPatterns.every((pattern) => pattern.test(row.terms)),
        maxCount,
      );
    },
  };
}
