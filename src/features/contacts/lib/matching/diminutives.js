import diminutiveSuffixes from "../../data/diminutiveSuffixes.json";
import { findMainName } from "./mainNames";

// Less popular names have few diminutives, and their stems are those of many ordinary words.
const MIN_BASE_POPULARITY = 50;
const SUFFIX_PATTERN = new RegExp(`(?:${Object.keys(diminutiveSuffixes).join("|")})$`);

function isDiminutiveBase(entry, gender) {
  return (
    entry?.nameDay.gender === gender &&
    entry.nameDay.popularity >= MIN_BASE_POPULARITY &&
    // The same suffixes turn a man's formal name into a surname: Θεοδωράκης.
    (gender === "female" || entry.variantIndex === 0)
  );
}

/** Returns the entry of the name that `phoneticKey` is a diminutive of: «Σοφάκι» is Σοφία. */
export function findDiminutiveBase(phoneticKey) {
  const suffixMatch = SUFFIX_PATTERN.exec(phoneticKey);
  if (suffixMatch === null) {
    return undefined;
  }
  const stem = phoneticKey.slice(0, suffixMatch.index);
  const { gender, baseEndings } = diminutiveSuffixes[suffixMatch[0]];
  return baseEndings
    .map((ending) => findMainName(stem + ending))
    .find((entry) => isDiminutiveBase(entry, gender));
}
