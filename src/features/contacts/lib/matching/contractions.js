import { groupBy } from "../../../../shared/lib/groupBy";
import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { listPhoneticKeys } from "../../../../shared/lib/text/phoneticKeys";
import { hasGreekLetters, transliterateToLatin } from "../../../../shared/lib/text/transliterate";
import { getNameIndex } from "../../../calendar/lib/nameIndex";

// Only long names are contracted.
const MIN_NAME_LENGTH = 8;

let entriesByOuterSounds = null;

function getOuterSounds(phoneticKey) {
  return phoneticKey.slice(0, 2) + phoneticKey.slice(-2);
}

function findContractedName(contractionKey) {
  entriesByOuterSounds ??= groupBy(
    getNameIndex().entries.filter(
      (entry) => entry.variantIndex <= 1 && entry.name.length >= MIN_NAME_LENGTH,
    ),
    (entry) => getOuterSounds(entry.phoneticKey),
  );
  // The «γ» of «Ευαγ/λος» is half of «γγ», which has another sound.
  const [startKey, endKey] = contractionKey.split(/G?\//);
  return entriesByOuterSounds
    .get(getOuterSounds(contractionKey))
    ?.find(
      ({ phoneticKey }) =>
        phoneticKey.length >= contractionKey.length &&
        phoneticKey.startsWith(startKey) &&
        phoneticKey.endsWith(endKey),
    );
}

/** Returns the name that «Κων/νος» contracts, in the alphabet of `start`, or undefined. */
export function expandContraction(start, end) {
  const entry = listPhoneticKeys(normalizeText(`${start}/${end}`))
    .map(findContractedName)
    .find(Boolean);
  return entry && (hasGreekLetters(start) ? entry.name : transliterateToLatin(entry.name));
}
