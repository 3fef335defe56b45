/** Names are ordered by their Latin spelling, which puts «Γιώργος» beside "Giorgos". */
import { compareText } from "../../../shared/lib/sorting";
import { memoizeByWord } from "../../../shared/lib/text/memoizeByWord";
import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { transliterateToLatin } from "../../../shared/lib/text/transliterate";
import { mapInChunks } from "../../../shared/lib/chunks";

const SYMBOL_PATTERN = /[^\p{L}\p{N}]/gu;

const getWordKey = memoizeByWord((word) =>
  transliterateToLatin(normalizeText(word).replace(SYMBOL_PATTERN, "")),
);

/** Only the first word is transliterated: first names repeat and are cached, surnames seldom. */
function getSortKey({ displayName }) {
  const firstWord = displayName.split(" ").find((word) => getWordKey(word) !== "") ?? "";
  return `${getWordKey(firstWord)} ${normalizeText(displayName)}`;
}

/** Resolves to `items` in the order of their `displayName`. */
export async function sortByName(items) {
  const rows = await mapInChunks(items, (item) => ({ item, sortKey: getSortKey(item) }));
  return rows
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/** Adds `item` to `sortedItems` in place. A binary search computes only a few sort keys. */
export function insertByName(sortedItems, item) {
  const sortKey = getSortKey(item);
  let startIndex = 0;
  let endIndex = sortedItems.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (getSortKey(sortedItems[middleIndex]) <= sortKey) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  sortedItems.splice(startIndex, 0, item);
}
