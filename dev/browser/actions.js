function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** Presses the first button whose accessible name contains `name`. */
function pressButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

module.exports = { openTab, pressButton };
