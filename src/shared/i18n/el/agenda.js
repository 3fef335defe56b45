export default {
  upcomingOverline: "Επόμενες 30 ημέρες",
  today: "Σήμερα",
  moreCelebrants: (count) => `+${count} ακόμη`,
  holiday: (title) => `Αργία · ${title}`,
};
