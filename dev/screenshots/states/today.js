const { pressButton } = require("../../browser/actions");

module.exports = [
  { name: "today" },
  { name: "today-first-run", parameters: { scenario: "first-run" } },
  {
    name: "today-loading",
    parameters: { scenario: "first-run" },
    async open(page, strings) {
      await page.evaluate(() => {
        window.services.contacts.listContacts = () => new Promise(() => {});
      });
      await pressButton(page, strings.contacts.allowAccess);
    },
  },
  { name: "today-denied", parameters: { scenario: "denied", date: "2027-03-25" } },
  { name: "today-failing", parameters: { scenario: "failing" } },
  { name: "today-quiet", parameters: { scenario: "empty", date: "2027-01-04" } },
  { name: "today-busy", parameters: { scenario: "busy", date: "2027-01-07" } },
  { name: "today-easter", parameters: { date: "2027-05-02" } },
  { name: "today-all-names", open: (page) => page.getByText(/^\+\d+$/).click() },
  {
    name: "contact-picker",
    async open(page, strings) {
      await pressButton(page, /^(Αντωνία|Antonia)$/);
      await pressButton(page, strings.search.nameDetail.linkContact);
    },
  },
  { name: "today-next-days", open: (page, strings) => pressButton(page, strings.today.nextDays) },
];
