import { pluralize } from "../pluralize";

export default {
  upcomingOverline: "Next 30 days",
  monthOverline: "Month by month",
  today: "Today",
  moreCelebrants: (count) => `+${count} more`,
  moreNames: (count) => pluralize(count, "more name", "more names"),
  holiday: (title) => `Holiday · ${title}`,
  listView: "List",
  monthView: "Month",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousDecade: "Ten years earlier",
  nextDecade: "Ten years later",
  chooseMonth: "Choose a month",
  backToToday: "Return to today",
  markers: { nameDay: "Your people", birthday: "Birthday", holiday: "Holiday" },
};
