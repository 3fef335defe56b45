import { pluralize } from "../pluralize";

export default {
  // Text between asterisks is highlighted.
  celebrantMessage: (count) =>
    count === 1
      ? "Σήμερα γιορτάζει *ένας δικός σου άνθρωπος!*"
      : `Σήμερα γιορτάζουν *${count}\u00a0δικοί σου άνθρωποι!*`,
  loadingMessage: "Για να δούμε ποιοι γιορτάζουν…",
  noCelebrantMessage: "Σήμερα δεν γιορτάζει κανένας δικός σου.",
  nextCelebrationMessage: (relativeDate) =>
    `Ήσυχη μέρα. Επόμενη γιορτή δικού σου: *${relativeDate}*.`,
  namesMessage: (names) => `Ξέρεις κάποιον με το όνομα *${names.join("* ή *")}*;`,
  noNamesMessage: "Σήμερα δεν γιορτάζει κανένα γνωστό όνομα.",
  moreNames: (count) => pluralize(count, "ακόμη όνομα", "ακόμη ονόματα"),
  fewerNames: "Λιγότερα ονόματα",
  nextDays: "Επόμενες 7 ημέρες",
  celebrantCount: (count) => pluralize(count, "δικός σου", "δικοί σου"),
};
