const { openTab } = require("../../browser/actions");

module.exports = [
  { name: "upcoming", open: (page, strings) => openTab(page, strings.common.tabs.Upcoming) },
];
