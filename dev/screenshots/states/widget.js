const { openTab, pressButton } = require("../../browser/actions");

const PARAMETERS_BY_SUFFIX = {
  "": {},
  "-long-names": { scenario: "busy", date: "2027-08-08" },
  "-no-names": { scenario: "empty", date: "2027-08-13" },
};

async function openStyleScreen(page, strings) {
  await openTab(page, strings.common.tabs.Settings);
  await pressButton(page, strings.widget.title);
}

module.exports = [
  ...Object.entries(PARAMETERS_BY_SUFFIX).flatMap(([suffix, parameters]) => [
    { name: `widget-a${suffix}`, parameters: { ...parameters, widget: "A" } },
    { name: `widget-b${suffix}`, parameters: { ...parameters, widget: "B" } },
  ]),
  { name: "widget-b-denied", parameters: { widget: "B", scenario: "denied" } },
  { name: "widget-b-failing", parameters: { widget: "B", scenario: "failing" } },
  { name: "widget-style", open: openStyleScreen },
  {
    name: "widget-style-manual",
    parameters: { failing: "widgets" },
    async open(page, strings) {
      await openStyleScreen(page, strings);
      await page.getByRole("radio", { name: strings.widget.styleDescriptions.B }).click();
      await pressButton(page, strings.widget.add);
    },
  },
];
