/**
 * A phonetic key spells the sounds of a word in capital Latin letters, with Q for «θ», so that
 * «Γιώργος», "Yorgos" and "Giwrgos" share the key GIORGOS.
 *
 * In `soundsBySpelling.json`, "|" separates the readings of a spelling, likeliest first, and "^"
 * is the start of the word. The longest spelling wins, and each of its prefixes must be listed too.
 */
import soundsBySpelling from "./soundsBySpelling.json";

const MAX_KEY_COUNT = 32;

/** Returns a trie of the spellings, in which children are indexed by character code. */
function buildSpellingTrie() {
  const root = { children: [], readings: [] };
  for (const [spelling, readings] of Object.values(soundsBySpelling).flatMap(Object.entries)) {
    let node = root;
    for (const character of spelling) {
      node = node.children[character.charCodeAt(0)] ??= { children: [], readings: [] };
    }
    node.readings = readings.split("|");
  }
  return root;
}

const ROOT_NODE = buildSpellingTrie();
const WORD_START_NODE = ROOT_NODE.children["^".charCodeAt(0)];

/** A character that the table lacks is its own sound. `character` is undefined after the word. */
function createUnlistedNode(character) {
  return character === undefined ? ROOT_NODE : { children: [], readings: [character] };
}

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
  let keys = [""];
  let sharedSounds = "";
  let previousSound = "";
  let node = WORD_START_NODE;

  // The extra pass, with no character, completes the last spelling.
  const { length } = normalizedWord;
  for (let index = 0; index <= length; index++) {
    const characterCode = normalizedWord.charCodeAt(index) || 0;
    const longerSpellingNode = node.children[characterCode];
    if (longerSpellingNode !== undefined) {
      node = longerSpellingNode;
      continue;
    }

    const { readings } = node;
    const sound = readings[0];
    // A doubled letter sounds like a single one.
    if (sound !== previousSound) {
      previousSound = sound;
      if (readings.length === 1) {
        sharedSounds += sound;
      } else {
        keys = appendReadings(keys, sharedSounds, readings);
        sharedSounds = "";
      }
    }
    node = ROOT_NODE.children[characterCode] ?? createUnlistedNode(normalizedWord[index]);
  }
  for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
    keys[keyIndex] += sharedSounds;
  }
  return keys;
}

/** Returns the likeliest key of `normalizedWord`. */
export function getPhoneticKey(normalizedWord) {
  return listPhoneticKeys(normalizedWord)[0];
}
