import { pluralize } from "../pluralize";

export default {
  // Text between asterisks is highlighted.
  celebrantMessage: (count) =>
    count === 1
      ? "*One of your people* celebrates today!"
      : `*${count} of your people* celebrate today!`,
  noCelebrantMessage: "None of your people celebrate today.",
  nextCelebrationMessage: (relativeDate) =>
    `A quiet day. Your next celebration is *${relativeDate}*.`,
  namesMessage: (names) => `Know anyone called *${names.join("* or *")}*?`,
  noNamesMessage: "No common name celebrates today.",
  moreNames: (count) => pluralize(count, "more name", "more names"),
  fewerNames: "Fewer names",
  yourPeople: "Your people",
  nextDays: "Next 7 days",
  celebrantCount: (count) => `${count} of your people`,
};
