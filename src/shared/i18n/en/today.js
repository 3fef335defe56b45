import { pluralize } from "../pluralize";

export default {
  // Text between asterisks is highlighted.
  celebrantMessage: (count) =>
    count === 1
      ? "*One of your people* celebrates today!"
      : `*${count} of your people* celebrate today!`,
  loadingMessage: "Let’s see who celebrates…",
  noCelebrantMessage: "None of your people celebrate today.",
  nextCelebrationMessage: (relativeDate) =>
    `A quiet day. Someone you know celebrates *${relativeDate}*.`,
  namesMessage: (names) => `Know anyone called *${names.join("* or *")}*?`,
  noNamesMessage: "No common name celebrates today.",
  moreNames: (count) => pluralize(count, "more name", "more names"),
  fewerNames: "Fewer names",
  nextDays: "Next 7 days",
  celebrantCount: (count) => `${count} of your people`,
};
