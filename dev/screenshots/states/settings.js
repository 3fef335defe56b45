const { openTab, pressButton } = require("../../browser/actions");

async function openRow(page, strings, label) {
  await openTab(page, strings.common.tabs.Settings);
  await pressButton(page, label);
}

module.exports = [
  { name: "settings", open: (page, strings) => openTab(page, strings.common.tabs.Settings) },
  {
    name: "settings-theme",
    open: (page, strings) => openRow(page, strings, strings.settings.theme),
  },
  { name: "about", open: (page, strings) => openRow(page, strings, strings.settings.about.title) },
  {
    name: "crash-log-empty",
    open: (page, strings) => openRow(page, strings, strings.settings.crashLog.title),
  },
  {
    name: "crash-log",
    parameters: { failing: "contacts" },
    async open(page, strings) {
      await openTab(page, strings.common.tabs.Settings);
      await page.getByRole("switch", { name: strings.settings.crashReports }).click();
      await openTab(page, strings.common.tabs.Today);
      await pressButton(page, strings.common.retry);
      await openRow(page, strings, strings.settings.crashLog.title);
    },
  },
];
