import confusableSounds from "../../data/confusableSounds.json";

// Shorter or less popular names are one slip away from too many words and surnames.
const MIN_NAME_LENGTH = 7;
const MIN_TYPING_SLIP_POPULARITY = 75;

/** "Gregoris" has E for I, and "Dimostenis" has T for «θ». */
function listConfusedSounds(key) {
  const forms = [];
  for (let index = 0; index < key.length; index++) {
    confusableSounds[key[index]]?.forEach((sound) =>
      forms.push(key.slice(0, index) + sound + key.slice(index + 1)),
    );
  }
  return forms;
}

/** "Giogros" swaps two sounds and "Dimtris" drops one. A shorter ending would be another word. */
function listTypingSlips(key) {
  const forms = [];
  for (let index = 1; index < key.length - 1; index++) {
    const start = key.slice(0, index);
    forms.push(start + key[index + 1] + key[index] + key.slice(index + 2));
    if (index < key.length - 2) {
      forms.push(start + key.slice(index + 1));
    }
  }
  return forms;
}

/** Returns the phonetic keys that are one mistake away from an everyday or formal name. */
export function listMisspellings({ phoneticKey, variantIndex, nameDay }) {
  if (phoneticKey.length < MIN_NAME_LENGTH || variantIndex > 1) {
    return [];
  }
  const typingSlips =
    nameDay.popularity >= MIN_TYPING_SLIP_POPULARITY ? listTypingSlips(phoneticKey) : [];
  return listConfusedSounds(phoneticKey).concat(typingSlips);
}
