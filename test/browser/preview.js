const assert = require("node:assert/strict");

const { launchPreviewBrowser } = require("../../dev/browser/previewBrowser");

let browser;

async function launchBrowser() {
  browser = await launchPreviewBrowser();
}

function closeBrowser() {
  return browser.close();
}

/** Opens the preview with URL `parameters`. The test fails on any console warning or error. */
async function openApp(testContext, parameters, contextOptions) {
  const { page, consoleProblems } = await browser.openApp(parameters, contextOptions);
  testContext.after(async () => {
    await page.close();
    assert.deepEqual(consoleProblems, []);
  });
  return page;
}

/** Rejects unless an element of `locator` becomes visible. */
function assertVisible(locator) {
  return locator.filter({ visible: true }).first().waitFor();
}

module.exports = { assertVisible, closeBrowser, launchBrowser, openApp };
