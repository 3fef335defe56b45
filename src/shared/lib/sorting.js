/** Compares by code unit, since `localeCompare` can stall for seconds on Hermes. */
export function compareText(firstText, secondText) {
  return firstText < secondText ? -1 : Number(firstText > secondText);
}

/** Returns `items` in the order of `getSortKey(item)`, which is called once for each. */
export function sortByKey(items, getSortKey) {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
