import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { getPhoneticKey } from "../../../../shared/lib/text/phoneticKeys";
import diminutiveSuffixes from "../../data/diminutiveSuffixes.json";

const NAME_ENDING_PATTERN = /I?[AIO]S?$/;
const MIN_STEM_LENGTH = 3;
const MIN_MALE_POPULARITY = 85;

const getSuffixKey = (suffix) => getPhoneticKey(normalizeText(suffix));
const SUFFIX_KEYS_BY_GENDER = {
  male: diminutiveSuffixes.male.map(getSuffixKey),
  female: diminutiveSuffixes.female.map(getSuffixKey),
};

/** Returns the phonetic keys of the diminutives of an everyday name. */
export function listDiminutives({ phoneticKey, variantIndex, nameDay }) {
  // The same suffixes make surnames of formal and less popular men's names: Θεοδωράκης, Μαρκάκης.
  if (variantIndex > 0 || (nameDay.gender === "male" && nameDay.popularity < MIN_MALE_POPULARITY)) {
    return [];
  }
  const stem = phoneticKey.replace(NAME_ENDING_PATTERN, "");
  return stem.length < MIN_STEM_LENGTH
    ? []
    : SUFFIX_KEYS_BY_GENDER[nameDay.gender].map((suffixKey) => stem + suffixKey);
}
