/**
 * Tells whether at most `maxEditCount` edits turn `first` into `second`. An edit inserts, deletes
 * or replaces a character, or swaps two neighbours.
 */
export function isWithinEditDistance(first, second, maxEditCount) {
  if (first === second) {
    return true;
  }
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) {
    return false;
  }

  let index = 0;
  while (first[index] === second[index]) {
    index++;
  }
  const matchesAfterSkipping = (firstCount, secondCount) =>
    isWithinEditDistance(
      first.slice(index + firstCount),
      second.slice(index + secondCount),
      maxEditCount - 1,
    );
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    matchesAfterSkipping(1, 1) ||
    matchesAfterSkipping(1, 0) ||
    matchesAfterSkipping(0, 1) ||
    (isSwap && matchesAfterSkipping(2, 2))
  );
}
