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
  /** «μαμά»: a genitive beside it, or a man's name after it, names somebody else. */
  femaleRelation: "femaleRelation",
  maleRelation: "maleRelation",
  /** «του»: the next word names somebody else. */
  possessive: "possessive",
  /** «δασκάλα», «σπίτι»: a genitive after it names somebody else. */
  description: "description",
  /** "travel": a tentative name beside it is the name of a business. */
  business: "business",
  /** «άγιος», "hotel": no later word is the contact's own first name. */
  stop: "stop",
  /** «Πάτρα», Γεωργίου: not meant as a first name, and says nothing of the words around it. */
  ordinary: "ordinary",
};

const WORDS_BY_ROLE = {
  [WORD_ROLES.ordinary]: Object.values(ordinaryWords).flat(),
  [WORD_ROLES.business]: Object.values(businessWords).flat(),
  [WORD_ROLES.description]: Object.values(descriptionWords).flat(),
  [WORD_ROLES.femaleRelation]: relationWords.female,
  [WORD_ROLES.maleRelation]: relationWords.male,
  [WORD_ROLES.possessive]: relationWords.possessive,
  [WORD_ROLES.title]: Object.values(titleWords).flat(),
  [WORD_ROLES.stop]: Object.values(stopWords).flat(),
};

let roleIndex = null;

/** A Greek word is indexed by sound, so that Greeklish finds it; a Latin word by spelling. */
function buildRoleIndex() {
  const roleByPhoneticKey = new Map();
  const roleBySpelling = new Map();
  for (const [role, words] of Object.entries(WORDS_BY_ROLE)) {
    for (const spelling of words.map(normalizeText)) {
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
