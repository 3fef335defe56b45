// Hermes has no Intl.Segmenter. A character is a flag, or a code point with its combining marks,
// its skin tone and the emoji that are joined to it.
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200d.)*/gsu;

// One character can hold any number of marks, so the UTF-8 size has a limit too.
const MAX_BYTES_PER_CHARACTER = 4;

/** Returns the start of `text` that has at most `maxLength` user-perceived characters. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const maxByteCount = maxLength * MAX_BYTES_PER_CHARACTER;
  const characters = text.slice(0, maxByteCount).match(CHARACTER_PATTERN).slice(0, maxLength);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join("")).length > maxByteCount) {
    characters.pop();
  }
  return characters.join("");
}

export function exceedsLength(text, maxLength) {
  return truncateText(text, maxLength) !== text;
}
