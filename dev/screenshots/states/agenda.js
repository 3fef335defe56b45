const { openTab, pressButton } = require("../../browser/actions");

async function openMonth(page, strings) {
  await openTab(page, strings.common.tabs.Upcoming);
  await pressButton(page, strings.agenda.monthView);
}

module.exports = [
  { name: "upcoming", open: (page, strings) => openTab(page, strings.common.tabs.Upcoming) },
  { name: "month", open: openMonth },
  { name: "month-all-saints", parameters: { date: "2027-06-27" }, open: openMonth },
  {
    name: "month-next",
    async open(page, strings) {
      await openMonth(page, strings);
      await pressButton(page, strings.agenda.nextMonth);
    },
  },
  {
    name: "month-picker",
    async open(page, strings) {
      await openMonth(page, strings);
      await pressButton(page, `${strings.dates.months[0]} 2027`);
    },
  },
];
