const { openTab, pressButton } = require("../../browser/actions");

module.exports = [
  { name: "settings", open: (page, strings) => openTab(page, strings.common.tabs.Settings) },
  {
    name: "settings-theme",
    async open(page, strings) {
      await openTab(page, strings.common.tabs.Settings);
      await pressButton(page, strings.settings.theme);
    },
  },
];
