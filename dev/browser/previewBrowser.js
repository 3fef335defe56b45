const { chromium } = require("playwright-core");

const { findChromium } = require("./findChromium");
const { startPreviewServer } = require("./previewServer");

/** The first page load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 400_000;
const DEFAULT_PARAMETERS = { date: "2027-01-17", timeZone: "Europe/Athens", language: "en" };

/** Starts the preview and Chromium, for the browser tests, screenshots and screen timings. */
async function launchPreviewBrowser(serverCommand) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await startPreviewServer(serverCommand);

  /** Opens the app with empty browser storage. `consoleProblems` collects warnings and errors. */
  async function openApp(parameters, contextOptions) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      ...contextOptions,
    });
    const consoleProblems = [];
    page.on("pageerror", (error) => consoleProblems.push(error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) {
        consoleProblems.push(message.text());
      }
    });
    // Without Metro's sockets, saving a file does not reload a page that is in use.
    await page.routeWebSocket(/./, () => {});

    const query = new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters });
    await page.goto(`${server.url}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
    await page
      .getByRole("tablist")
      .waitFor()
      .catch((cause) => {
        throw new Error(`app did not render: ${consoleProblems.join("\n")}`, { cause });
      });
    return { page, consoleProblems };
  }

  async function close() {
    await browser.close();
    server.stop();
  }

  return { openApp, close };
}

module.exports = { launchPreviewBrowser };
