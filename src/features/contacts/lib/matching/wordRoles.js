import { normalizeText } from "../../../../shared/lib/text/normalizeText";
import { getPhoneticKey } from "../../../../shared/lib/text/phoneticKeys";
import { hasGreekLetters } from "../../../../shared/lib/text/transliterate";
import businessWords from "../../data/businessWords.json";
import descriptionWords from "../../data/descriptionWords.json";
import homographs from "../../data/homographs.json";
import ordinaryWords from "../../data/ordinaryWords.json";
import relationWords from "../../data/relationWords.json";
import stopWords from "../../data/stopWords.json";
import titleWords from "../../data/titleWords.json";
import { findByKeys } from "./findByKeys";
import { hasStress, isStressedDifferently } from "./stress";

export const WORD_ROLES = {
  /** «κύριε»: the name after it may be in the vocative. */
  title: "title",
  /** «μαμά»: a genitive on either side of it names somebody else. */
  relation: "relation",
  /** «δασκάλα», «σπίτι»: a genitive after it names somebody else. */
  description: "description",
  /** "travel": a tentative name beside it is the name of a business. */
  business: "business",
  /** «άγιος», "hotel": no later word is the contact's own first name. */
  stop: "stop",
  /** «πίτσα»: spelled like a name, but seldom meant as one. */
  ordinary: "ordinary",
};

const WORD_LIST_BY_ROLE = {
  [WORD_ROLES.ordinary]: ordinaryWords,
  [WORD_ROLES.business]: businessWords,
  [WORD_ROLES.description]: descriptionWords,
  [WORD_ROLES.relation]: relationWords,
  [WORD_ROLES.title]: titleWords,
  [WORD_ROLES.stop]: stopWords,
};

let roleIndex = null;

/** A Greek word is indexed by sound, so that Greeklish finds it; a Latin word by spelling. */
function buildRoleIndex() {
  const roleByPhoneticKey = new Map();
  const roleBySpelling = new Map();
  for (const [role, wordList] of Object.entries(WORD_LIST_BY_ROLE)) {
    for (const spelling of Object.values(wordList).flat().map(normalizeText)) {
      if (hasGreekLetters(spelling)) {
        roleByPhoneticKey.set(getPhoneticKey(spelling), role);
      } else {
        roleBySpelling.set(spelling, role);
      }
    }
  }
  const homographBySpelling = new Map(homographs.map((word) => [normalizeText(word), word]));
  return { roleByPhoneticKey, roleBySpelling, homographBySpelling };
}

/** Returns one of `WORD_ROLES`, or null for a word that no list has. */
export function findWordRole(typedWord, spelling, phoneticKeys) {
  roleIndex ??= buildRoleIndex();
  // Only the accent tells the city «Αθήνα» from the name «Αθηνά».
  const homograph = roleIndex.homographBySpelling.get(spelling);
  if (
    homograph !== undefined &&
    hasStress(typedWord) &&
    !isStressedDifferently(typedWord, homograph)
  ) {
    return WORD_ROLES.ordinary;
  }
  return (
    roleIndex.roleBySpelling.get(spelling) ??
    findByKeys(roleIndex.roleByPhoneticKey, phoneticKeys) ??
    null
  );
}
