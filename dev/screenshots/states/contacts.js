const { pressButton } = require("../../browser/actions");

/** Returns a state of Contacts Matching. `act(page, strings)` takes the contacts strings. */
function createState(name, { parameters, act } = {}) {
  return {
    name,
    parameters,
    async open(page, { contacts }) {
      await pressButton(page, contacts.title);
      await act?.(page, contacts);
    },
  };
}

async function searchContacts(page, strings, query) {
  await pressButton(page, strings.searchContacts);
  await page.getByRole("searchbox").fill(query);
}

async function openContact(page, strings, displayName) {
  await searchContacts(page, strings, displayName);
  await pressButton(page, `${displayName},`);
}

async function searchNames(page, strings, query) {
  await openContact(page, strings, "Κουμπάρος");
  await pressButton(page, strings.chooseFeast);
  const searchField = page.getByRole("searchbox", { name: strings.searchNames });
  // A click waits until the sheet has stopped moving.
  await searchField.click();
  await searchField.fill(query);
}

module.exports = [
  createState("contacts"),
  createState("contacts-review", {
    act: (page, strings) => pressButton(page, strings.filters.undecided),
  }),
  createState("contacts-empty-filter", {
    act: (page, strings) => pressButton(page, strings.filters.ignored),
  }),
  createState("contacts-search", { act: (page, strings) => searchContacts(page, strings, "ma") }),
  createState("contacts-selection", {
    async act(page, strings) {
      await pressButton(page, strings.filters.unmatched);
      await pressButton(page, strings.selectContacts);
      await page.getByRole("checkbox").first().click();
    },
  }),
  createState("contacts-not-asked", { parameters: { scenario: "first-run" } }),
  createState("contacts-denied", { parameters: { contactsPermission: "denied" } }),
  createState("contacts-blocked", { parameters: { scenario: "denied" } }),
  createState("contacts-limited", {
    parameters: { contactsPermission: "limited" },
  }),
  createState("contacts-none", { parameters: { scenario: "empty" } }),
  createState("contacts-failing", { parameters: { scenario: "failing" } }),
  createState("contact-link", {
    async act(page, strings) {
      await openContact(page, strings, "Μαρία Οικονόμου");
      await page.getByRole("checkbox").nth(1).click();
    },
  }),
  createState("contact-link-candidates", {
    act: (page, strings) => openContact(page, strings, "Τάκης"),
  }),
  createState("name-day-picker", { act: (page, strings) => searchNames(page, strings, "") }),
  createState("name-day-picker-results", {
    act: (page, strings) => searchNames(page, strings, "mairi"),
  }),
  createState("name-day-picker-empty", {
    act: (page, strings) => searchNames(page, strings, "Wolfgang"),
  }),
];
