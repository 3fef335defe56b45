import { pluralize } from "../pluralize";

export default {
  occasions: {
    nameDay: "Ονομαστική εορτή",
    birthday: "Γενέθλια",
    both: "Γιορτή και γενέθλια",
    dayOfBirth: "νεογέννητο",
    turns: (age) => (age === 1 ? "κλείνει τον 1 χρόνο" : `κλείνει τα ${age}`),
  },
  yourPeople: "Οι δικοί σου",
  greet: "Ευχές",
  greeted: "Ευχήθηκες",
  favorite: "Στα αγαπημένα",
  greetedCount: (greetedCount, totalCount) => `Ευχήθηκες σε ${greetedCount} από ${totalCount}`,
  missedTitle: "Από χθες",
  missedCount: (count) => `Προλαβαίνεις να ευχηθείς σε ${pluralize(count, "άτομο", "άτομα")}`,
  showMore: (count) => `Δείξε ${count} ακόμη`,
};
