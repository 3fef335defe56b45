const transferFile = require("../../../test/fixtures/transferFileVersion1.json");
const { openTab, pressButton } = require("../../browser/actions");
const { chooseFile } = require("../../browser/chooseFile");

const VALID_CSV = "name,day,month,year,phone\nΆννα,9,12,1988,\nΠέτρος,29,6,,\nΦώτης,6,1,,\n";
const INVALID_ROWS = [
  "Κωνσταντίνος-Αλέξανδρος Παπακωνσταντινόπουλος του Χαραλάμπου,31,4,,",
  "Θεία Ρούλα,2,2,58,",
  "Νίκος,3,3,1980,6.9E+09",
  ",4,4,,",
  '"Μαρία,5,5,,',
  "Άννα,9,12,,",
].join("\n");

function createImportStep(content, name = "birthdays.csv") {
  return (page, { backup }) => chooseFile(page, backup.import.title, { name, content });
}

async function openBackupGroup(page, { backup, common }) {
  await openTab(page, common.tabs.Settings);
  await page
    .getByRole("heading", { name: backup.title })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

async function storeUnreadableData(page, strings) {
  await page.evaluate(() =>
    globalThis.services.storage.setItems([
      ["birthdays", "{"],
      ["settings", '{"formatVersion":2}'],
    ]),
  );
  await page.reload();
  await openBackupGroup(page, strings);
}

const exportFile = (page, { backup }) => pressButton(page, backup.export.title);
const openTransfer = (page, { backup }) => pressButton(page, backup.transfer.title);
const openFormat = (page, { backup }) => pressButton(page, backup.format.title);
const openRecovery = (page, { backup }) => pressButton(page, backup.recovery.open);
const startReset = (page, { backup }) => pressButton(page, backup.recovery.reset);
const confirmReset = (page, { backup }) =>
  pressButton(page, backup.recovery.resetDialog("").confirmLabel);

const STEPS_BY_STATE = {
  "backup-group": [],
  "backup-exported": [exportFile],
  "backup-transfer": [openTransfer],
  "backup-format": [openFormat],
  "backup-unreadable": [storeUnreadableData],
  "import-added": [createImportStep(VALID_CSV)],
  "import-skipped": [createImportStep(VALID_CSV + INVALID_ROWS)],
  "import-transfer": [
    createImportStep(
      JSON.stringify({ ...transferFile, settings: { daysAhead: 2 } }),
      "rodi-transfer-2027-01-09-090000.json",
    ),
  ],
  "import-wrong-header": [createImportStep("first,last,birthday")],
  "import-not-utf8": [createImportStep([0xc5, 0xeb, 0xdd, 0xed, 0xe7])],
  "import-unreadable": [storeUnreadableData, createImportStep(VALID_CSV)],
  "recovery-options": [storeUnreadableData, openRecovery],
  "recovery-confirm": [storeUnreadableData, openRecovery, startReset],
  "recovery-complete": [storeUnreadableData, openRecovery, startReset, confirmReset],
};

module.exports = Object.entries(STEPS_BY_STATE).map(([name, steps]) => ({
  name,
  parameters: { contactsPermission: "undetermined" },
  async open(page, strings) {
    await openBackupGroup(page, strings);
    for (const runStep of steps) {
      await runStep(page, strings);
    }
  },
}));
