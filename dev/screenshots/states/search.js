const { pressButton } = require("../../browser/actions");

function createSearchOpener(query) {
  return async (page, strings) => {
    await pressButton(page, strings.search.title);
    await page.getByRole("searchbox").fill(query);
  };
}

function createNameOpener(name) {
  return async (page, strings) => {
    await createSearchOpener(name)(page, strings);
    await page.getByText(strings.search.sections.names, { exact: true }).waitFor();
    await pressButton(page, name);
  };
}

module.exports = [
  { name: "search", open: createSearchOpener("") },
  { name: "search-results", open: createSearchOpener("γιωργ") },
  { name: "search-holiday", open: createSearchOpener("πασχα") },
  { name: "search-no-result", open: createSearchOpener("Δημήρτης") },
  {
    name: "search-by-date",
    parameters: { date: "2027-03-25" },
    async open(page, strings) {
      await pressButton(page, strings.search.title);
      await pressButton(page, strings.search.byDate);
    },
  },
  { name: "name-detail", open: createNameOpener("Μαρία") },
  { name: "name-detail-movable", open: createNameOpener("Γεώργιος") },
  {
    name: "name-detail-today",
    parameters: { scenario: "large" },
    async open(page, strings) {
      await createNameOpener("Αντώνης")(page, strings);
      await page.getByText(strings.search.nameDetail.automaticLink).first().waitFor();
    },
  },
  { name: "name-detail-empty", open: createNameOpener("Τριανταφυλλένια") },
  {
    name: "name-detail-denied",
    parameters: { scenario: "denied" },
    open: createNameOpener("Χλόη"),
  },
  {
    name: "name-detail-failing",
    parameters: { scenario: "failing" },
    open: createNameOpener("Χλόη"),
  },
];
