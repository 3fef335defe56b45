/**
 * A phonetic key spells the sounds of a word in capital Latin letters, with Q for «θ», so that
 * «Γιώργος», "Yorgos" and "Giwrgos" share the key GIORGOS. In `soundsBySpelling.json`, "|"
 * separates the readings of a spelling, likeliest first; "^" and "$" mark the ends of the word.
 */
import soundsBySpelling from "./soundsBySpelling.json";

const MAX_KEY_COUNT = 24;

function createTrieNode() {
  return { children: [], readings: null };
}

/** Returns a trie of the spellings, whose children are indexed by character code. */
function buildSpellingTrie() {
  const root = createTrieNode();
  for (const [spelling, readings] of Object.values(soundsBySpelling).flatMap(Object.entries)) {
    let node = root;
    for (const character of spelling) {
      node = node.children[character.charCodeAt(0)] ??= createTrieNode();
    }
    node.readings = readings.split("|");
  }
  return root;
}

const SPELLING_TRIE = buildSpellingTrie();

function appendReadings(keys, sharedSounds, readings) {
  const readingCount = keys.length * readings.length > MAX_KEY_COUNT ? 1 : readings.length;
  const extendedKeys = [];
  for (let readingIndex = 0; readingIndex < readingCount; readingIndex++) {
    for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
      extendedKeys.push(keys[keyIndex] + sharedSounds + readings[readingIndex]);
    }
  }
  return extendedKeys;
}

/**
 * Returns the keys of `normalizedWord`, likeliest first. A Greek word has one; Greeklish may have
 * several, since "x" is «ξ» or «χ» and "h" is «χ» or «η».
 */
export function listPhoneticKeys(normalizedWord) {
  const text = `^${normalizedWord}$`;
  let keys = [""];
  let sharedSounds = "";
  let previousSound = "";
  let start = 0;

  while (start < text.length) {
    // Find the longest spelling that begins at `start`.
    let readings = null;
    let end = start + 1;
    let node = SPELLING_TRIE.children[text.charCodeAt(start)];
    for (let position = end; node !== undefined; position++) {
      if (node.readings !== null) {
        readings = node.readings;
        end = position;
      }
      node = node.children.length > 0 ? node.children[text.charCodeAt(position)] : undefined;
    }
    readings ??= [text[start]];
    start = end;

    // A doubled letter sounds like a single one.
    if (readings[0] === previousSound) {
      continue;
    }
    previousSound = readings[0];
    if (readings.length === 1) {
      sharedSounds += previousSound;
    } else {
      keys = appendReadings(keys, sharedSounds, readings);
      sharedSounds = "";
    }
  }
  return keys.map((key) => key + sharedSounds);
}

/** Returns the likeliest key of `normalizedWord`. */
export function getPhoneticKey(normalizedWord) {
  return listPhoneticKeys(normalizedWord)[0];
}
