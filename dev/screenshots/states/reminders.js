const { openTab, pressButton } = require("../../browser/actions");

async function openSettings(page, strings) {
  await openTab(page, strings.common.tabs.Settings);
  await page.getByRole("switch", { name: strings.reminders.dailyReminder }).waitFor();
  await page.getByText(strings.common.loading).waitFor({ state: "hidden" });
}

function createSettingsState(name, parameters) {
  return { name, parameters, open: openSettings };
}

function createPressedState(name, getLabel) {
  async function open(page, strings) {
    await openSettings(page, strings);
    await pressButton(page, getLabel(strings.reminders));
  }
  return { name, open };
}

module.exports = [
  {
    name: "reminder-prompt",
    parameters: { notificationsPermission: "undetermined" },
    open: (page, strings) =>
      page.getByRole("button", { name: strings.reminders.prompt.action }).scrollIntoViewIfNeeded(),
  },
  createSettingsState("reminder-enabled"),
  createSettingsState("reminder-not-asked", { notificationsPermission: "undetermined" }),
  createSettingsState("reminder-blocked", { notificationsPermission: "blocked" }),
  createSettingsState("reminder-failed", { failing: "notifications" }),
  createSettingsState("reminder-data-incomplete", { failing: "contacts" }),
  createSettingsState("reminder-empty", { scenario: "empty" }),
  createPressedState("reminder-time", ({ time }) => `${time}, 08:00`),
  createPressedState("reminder-days-ahead", ({ daysAhead }) => daysAhead),
  createPressedState("reminder-test-sent", ({ sendTest }) => sendTest),
  createPressedState("reminder-help", ({ help }) => help.title),
];
