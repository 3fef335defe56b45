export default {
  upcomingOverline: "Next 30 days",
  today: "Today",
  moreCelebrants: (count) => `+${count} more`,
  holiday: (title) => `Holiday · ${title}`,
};
