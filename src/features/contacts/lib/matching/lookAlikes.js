import lookAlikes from "../../data/lookAlikes.json";

// Capitals with a P may be Greek that was typed on a Latin keyboard: "MAPIA".
const ONE_ALPHABET_PATTERN = /^(?:[Ά-ώ]+|(?![ABEHIKMNOTXYZ]*P[ABEHIKMNOPTXYZ]*$)[0-9A-Za-z]+)$/;
const NON_GREEK_CHARACTER_PATTERN = /[^Ά-ώ]/g;
const NON_LATIN_CHARACTER_PATTERN = /[^A-Za-z]/g;
const LATIN_LETTER_PATTERN = /[A-Za-z]/;

const GREEK_LETTER_BY_LOOK_ALIKE = new Map();
const LATIN_LETTER_BY_LOOK_ALIKE = new Map();
for (const [greekLetter, characters] of Object.entries(lookAlikes)) {
  const latinLetter = characters.match(LATIN_LETTER_PATTERN)?.[0] ?? greekLetter;
  for (const character of greekLetter + characters) {
    GREEK_LETTER_BY_LOOK_ALIKE.set(character, greekLetter);
    LATIN_LETTER_BY_LOOK_ALIKE.set(character, latinLetter);
  }
}

export function mayHaveLookAlikes(typedWord) {
  return !ONE_ALPHABET_PATTERN.test(typedWord);
}

/** Returns `typedWord` read as Greek, as Latin and as typed, with the likeliest reading first. */
export function listLookAlikeReadings(typedWord) {
  const greekReading = typedWord.replace(
    NON_GREEK_CHARACTER_PATTERN,
    (character) => GREEK_LETTER_BY_LOOK_ALIKE.get(character) ?? character,
  );
  const latinReading = typedWord.replace(
    NON_LATIN_CHARACTER_PATTERN,
    (character) => LATIN_LETTER_BY_LOOK_ALIKE.get(character) ?? character,
  );
  return LATIN_LETTER_PATTERN.test(greekReading)
    ? [latinReading, typedWord, greekReading]
    : [greekReading, typedWord, latinReading];
}
