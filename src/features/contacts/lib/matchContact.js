import { normalizeText } from "../../../shared/lib/text/normalizeText";
import { listPhoneticKeys } from "../../../shared/lib/text/phoneticKeys";
import { getNameIndex } from "../../calendar/lib/nameIndex";
import words from "../data/words.json";

const WORD_PATTERN = /[0-9A-Za-zÀ-ț\u0300-\u036fΆ-ώἀ-ῼ]+/g;
const getKey = (word) => listPhoneticKeys(normalizeText(word))[0];
const NON_NAME_KEYS = new Set(Object.values(words).flat().map(getKey));
const STOP_KEYS = new Set(words.stop.map(getKey));

export function matchContact({ givenName, familyName }, { englishNamesEnabled = true } = {}) {
  const index = getNameIndex();
  for (const typedName of `${givenName ?? ""} ${familyName ?? ""}`.match(WORD_PATTERN) ?? []) {
    const spelling = normalizeText(typedName);
    const keys = listPhoneticKeys(spelling);
    if (STOP_KEYS.has(keys[0])) {
      break;
    }
    const entries =
      index.entriesBySpelling.get(spelling) ??
      (englishNamesEnabled ? index.entriesByEnglishName.get(spelling) : undefined) ??
      keys.map((key) => index.entriesByPhoneticKey.get(key)).find(Boolean);
    if (entries && !NON_NAME_KEYS.has(keys[0])) {
      const candidateIds = [...new Set(entries.map((entry) => entry.nameDay.id))];
      const nameDayId = candidateIds.length === 1 ? candidateIds[0] : null;
      return { nameDayId, matchedName: entries[0].name, typedName, candidateIds };
    }
  }
  return { nameDayId: null, matchedName: null, typedName: null, candidateIds: [] };
}
