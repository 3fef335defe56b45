const { openTab, pressButton } = require("../../browser/actions");

const LONG_NAME = "Κωνσταντίνος-Αλέξανδρος Παπακωνσταντινόπουλος του Χαραλάμπου";

function openList(page, strings) {
  return openTab(page, strings.common.tabs.Birthdays);
}

function fillField(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Returns a step that presses the button whose name is `getName(strings)`. */
function createPressStep(getName) {
  return (page, strings) => pressButton(page, getName(strings));
}

const openForm = createPressStep(({ birthdays }) => birthdays.add);
const openMonthSheet = createPressStep(({ birthdays }) => birthdays.form.month);
const openContactPreview = createPressStep(({ birthdays }) => birthdays.fromContacts.title);
const saveForm = createPressStep(({ common }) => common.save);
const leaveScreen = createPressStep(({ common }) => common.back);

function createFillStep(name, day, year) {
  return async (page, strings) => {
    const { form } = strings.birthdays;
    await openForm(page, strings);
    await fillField(page, form.name, name);
    await fillField(page, form.day, day);
    await fillField(page, form.year, year);
    await openMonthSheet(page, strings);
    await page.getByRole("radio", { name: strings.dates.months[0] }).click();
  };
}

function createSearchStep(query) {
  return async (page, strings) => {
    await pressButton(page, strings.birthdays.search);
    await page.getByRole("searchbox").fill(query);
  };
}

function editSample(page) {
  return page.getByRole("button", { name: "Σοφία Λάμπρου" }).click({ delay: 800 });
}

async function damageStorage(page, strings) {
  await page.evaluate(() => globalThis.services.storage.setItem("birthdays", "{"));
  await page.reload();
  await openList(page, strings);
}

function createState(name, steps, parameters) {
  async function open(page, strings) {
    for (const runStep of [openList, ...steps]) {
      await runStep(page, strings);
    }
  }
  return { name, parameters, open };
}

module.exports = [
  createState("birthdays", []),
  createState("birthdays-empty", [], { scenario: "empty" }),
  createState("birthdays-damaged", [damageStorage]),
  createState("birthdays-search", [createSearchStep("n")]),
  createState("birthdays-no-results", [createSearchStep("zzz")]),
  createState(
    "birthdays-long-names",
    [
      createFillStep(LONG_NAME, "17", "1927"),
      saveForm,
      createFillStep(LONG_NAME, "18", "2026"),
      saveForm,
    ],
    { scenario: "empty" },
  ),
  createState("birthday-form", [openForm]),
  createState("birthday-form-filled", [createFillStep("Τάκης", "30", "1990")]),
  createState("birthday-form-month", [editSample, openMonthSheet]),
  createState("birthday-form-errors", [createFillStep("", "32", "2099"), saveForm]),
  createState("birthday-form-edit", [editSample]),
  createState("birthday-form-discard", [createFillStep("Μαρία", "5", ""), leaveScreen]),
  createState("birthday-contacts", [openContactPreview]),
  createState("birthday-contacts-failing", [openContactPreview], { failing: "contacts" }),
  createState("birthday-contacts-none", [openContactPreview], { scenario: "busy" }),
  createState("birthday-contacts-denied", [openContactPreview], { scenario: "denied" }),
];
