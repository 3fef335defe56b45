/**
 * Returns the leading `names` that fit `lineCount` lines of `lineLength` characters, as text.
 * Android would cut the last name in the middle.
 */
export function wrapNames(names, { lineLength, lineCount }) {
  const lines = [];
  for (const name of names) {
    const extendedLine = `${lines.at(-1)}, ${name}`;
    if (lines.length > 0 && extendedLine.length < lineLength) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(name);
    }
  }
  return lines.slice(0, lineCount).join(",\n");
}
