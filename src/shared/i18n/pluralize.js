/** Greek and English both use the singular for 1 only. Returns text such as "3 days". */
export function pluralize(count, singular, plural) {
  return `${count} ${count === 1 ? singular : plural}`;
}
