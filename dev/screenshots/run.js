/**
 * Captures each state in `states/` in each variant, into `screenshots/`.
 * Usage: npm run screenshots -- [state pattern] [variant pattern]
 */
const fs = require("node:fs");
const path = require("node:path");

const { launchPreviewBrowser } = require("../browser/previewBrowser");
const { loadStrings } = require("./loadStrings");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const STATE_DIRECTORY = path.join(__dirname, "states");
const ANIMATION_DURATION_MS = 700;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = [
  ...["el", "en"].flatMap((language) =>
    ["light", "dark"].flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${language}-${colorScheme}-${viewport.width}`,
        language,
        colorScheme,
        viewport,
        fontScale: 1,
      })),
    ),
  ),
  {
    name: "el-large-text",
    language: "el",
    colorScheme: "light",
    viewport: VIEWPORTS[0],
    fontScale: 2,
  },
];

/** A state is `{ name, parameters?, open?(page, strings) }`. Throws on a console warning. */
async function captureState(browser, state, { name, language, fontScale, colorScheme, viewport }) {
  const { page, consoleProblems } = await browser.openApp(
    { ...state.parameters, language, fontScale },
    { colorScheme, viewport, deviceScaleFactor: 2 },
  );
  try {
    await state.open?.(page, loadStrings(language));
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${state.name}.${name}.png`),
      style: ".preview-banner { display: none }",
    });
  } finally {
    await page.close();
  }
  if (consoleProblems.length > 0) {
    throw new Error(consoleProblems.join("\n"));
  }
}

async function captureScreenshots(statePattern = "", variantPattern = "") {
  const states = fs
    .readdirSync(STATE_DIRECTORY)
    .flatMap((fileName) => require(path.join(STATE_DIRECTORY, fileName)));
  const browser = await launchPreviewBrowser();
  for (const state of states.filter(({ name }) => name.match(statePattern))) {
    for (const variant of VARIANTS.filter(({ name }) => name.match(variantPattern))) {
      console.log(`${state.name}.${variant.name}`);
      await captureState(browser, state, variant).catch((error) => {
        console.error(`  failed: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }
  await browser.close();
}

captureScreenshots(...process.argv.slice(2));
