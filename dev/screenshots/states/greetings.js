const { openTab, pressButton } = require("../../browser/actions");

const PHONE_NUMBERS = [
  { number: "690 000 0001", label: "mobile" },
  { number: "210 000 0002", label: "home" },
];
const LONG_FAMILY_NAME = "Παπαχατζηκωνσταντινόπουλος-Αναγνωστόπουλος (γραφείο)";

/** Makes one Antonis the phone's only contact, and opens his Greet sheet. */
async function greetContact(page, familyName, phoneNumbers) {
  const displayName = `Antonis ${familyName}`;
  const contact = { id: "900", givenName: "Antonis", familyName, displayName, phoneNumbers };
  await page.evaluate((item) => window.services.contacts.setContacts([item]), contact);
  await pressButton(page, displayName);
}

async function pressButtons(page, names) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

async function openTemplates(page, strings, buttonNames = []) {
  await openTab(page, strings.common.tabs.Settings);
  await pressButtons(page, [strings.greetings.templates.title, ...buttonNames]);
}

module.exports = [
  { name: "greet-sheet", open: (page) => greetContact(page, "Lekkas", PHONE_NUMBERS) },
  { name: "greet-no-number", open: (page) => greetContact(page, LONG_FAMILY_NAME, []) },
  {
    name: "greet-birthday",
    open: (page, { greetings }) => pressButton(page, `, ${greetings.occasions.birthday}`),
  },
  {
    name: "greet-menu",
    open: (page, { greetings }) => pressButtons(page, ["Antonis Karras", greetings.moreOptions]),
  },
  {
    name: "greet-failed",
    parameters: { failing: "linking" },
    open: (page, { greetings }) => pressButtons(page, ["Antonis Karras", greetings.sms]),
  },
  {
    name: "greet-done",
    open: (page, { greetings }) => pressButtons(page, ["Antonis Karras", greetings.sms]),
  },
  {
    name: "greet-missed",
    parameters: { date: "2027-01-08" },
    open: (page, { greetings }) => pressButton(page, greetings.missedTitle),
  },
  { name: "templates", open: openTemplates },
  {
    name: "templates-edit",
    open: (page, strings) =>
      openTemplates(page, strings, [strings.greetings.builtInTemplates.nameDay[0]]),
  },
  {
    name: "templates-error",
    open: (page, strings) =>
      openTemplates(page, strings, [strings.greetings.templates.add.birthday, strings.common.save]),
  },
];
