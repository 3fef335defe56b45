/** Orders records by their `date`, earliest first. */
export function compareByDate(first, second) {
  if (first.date === second.date) {
    return 0;
  }
  return first.date < second.date ? -1 : 1;
}
