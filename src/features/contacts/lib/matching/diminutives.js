import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { getPhoneticKey } from "../../../../shared/lib/text/phoneticKeys";
import diminutiveSuffixes from "../../data/diminutiveSuffixes.json";

const NAME_ENDING_PATTERN = /I?[AIO]S?$/;
// «Ζωάκι» is a small animal, not Ζωή.
const MIN_NAME_LENGTH = 4;
const MIN_MALE_POPULARITY = 85;

const getSuffixKey = (suffix) => getPhoneticKey(normalizeText(suffix));
const SUFFIX_KEYS_BY_GENDER = {
  male: diminutiveSuffixes.male.map(getSuffixKey),
  female: diminutiveSuffixes.female.map(getSuffixKey),
};

/** The same suffixes make surnames of formal and less popular men's names: Θεοδωράκης, Μαρκάκης. */
function takesDiminutives({ name, variantIndex, nameDay }) {
  return (
    variantIndex === 0 &&
    name.length >= MIN_NAME_LENGTH &&
    (nameDay.gender === "female" || nameDay.popularity >= MIN_MALE_POPULARITY)
  );
}

/** Returns the phonetic keys of the diminutives of an everyday name. */
export function listDiminutives(entry) {
  if (!takesDiminutives(entry)) {
    return [];
  }
  const stem = entry.phoneticKey.replace(NAME_ENDING_PATTERN, "");
  return SUFFIX_KEYS_BY_GENDER[entry.nameDay.gender].map((suffixKey) => stem + suffixKey);
}
