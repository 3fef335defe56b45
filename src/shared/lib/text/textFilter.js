import { listQueryTerms, listTextTerms, splitIntoNormalizedWords } from "./searchTerms";

/**
 * Returns a function from a query to the `items` in which every query word starts a word of
 * `getText(item)`, in either alphabet. An empty query returns all items.
 */
export function createTextFilter(items, getText) {
  let rows = null;

  return function filterItems(query) {
    if (query.trim() === "") {
      return items;
    }
    rows ??= items.map((item) => ({
      item,
      terms: ` ${splitIntoNormalizedWords(getText(item)).flatMap(listTextTerms).join(" ")}`,
    }));
    let matchingRows = rows;
    for (const word of new Set(splitIntoNormalizedWords(query))) {
      const prefixes = listQueryTerms(word).map((term) => ` ${term}`);
      matchingRows = matchingRows.filter(({ terms }) =>
        prefixes.some((prefix) => terms.includes(prefix)),
      );
    }
    return matchingRows.map(({ item }) => item);
  };
}
