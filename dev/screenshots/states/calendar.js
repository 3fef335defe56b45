const { openTab, pressButton } = require("../../browser/actions");

function openHolidays(page, strings) {
  return openTab(page, strings.common.tabs.Holidays);
}

module.exports = [
  { name: "holidays", open: openHolidays },
  {
    name: "holidays-labour-day",
    async open(page, strings) {
      await openHolidays(page, strings);
      await page.getByText(strings.calendar.labourDayNote).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "holidays-world-days",
    parameters: { date: "2027-05-05" },
    async open(page, strings) {
      await openHolidays(page, strings);
      await page.getByText(strings.calendar.worldDays).click();
    },
  },
  {
    name: "holidays-years",
    async open(page, strings) {
      await openHolidays(page, strings);
      await pressButton(page, strings.calendar.chooseYear);
    },
  },
];
