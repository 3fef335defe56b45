/** Captures the widget images of the style screen and of Android's widget picker. */
const fs = require("node:fs");
const path = require("node:path");

const { launchPreviewBrowser } = require("../browser/previewBrowser");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../src/features/widget/assets");
const PICKER_IMAGE_PATH = path.resolve(__dirname, "../../assets/widget-preview.png");
const SIZES_BY_STYLE = { A: "168x168", B: "350x140" };
const MATCHING_DURATION_MS = 2000;
const TRANSPARENT_PAGE_CSS =
  "html, body { background: none } body * { visibility: hidden } .widget, .widget * { visibility: visible }";

async function exportImage(browser, widgetStyle, language, colorScheme) {
  const { page } = await browser.openApp(
    { widget: widgetStyle, widgetSizes: SIZES_BY_STYLE[widgetStyle], language },
    { colorScheme, deviceScaleFactor: 3 },
  );
  await page.waitForTimeout(MATCHING_DURATION_MS);
  await page.locator(".widget").screenshot({
    path: path.join(
      OUTPUT_DIRECTORY,
      `${widgetStyle.toLowerCase()}-${language}-${colorScheme}.png`,
    ),
    omitBackground: true,
    style: TRANSPARENT_PAGE_CSS,
  });
  await page.close();
}

async function exportImages() {
  const browser = await launchPreviewBrowser();
  try {
    for (const widgetStyle of Object.keys(SIZES_BY_STYLE)) {
      for (const language of ["el", "en"]) {
        await exportImage(browser, widgetStyle, language, "light");
        await exportImage(browser, widgetStyle, language, "dark");
      }
    }
  } finally {
    await browser.close();
  }
  fs.copyFileSync(path.join(OUTPUT_DIRECTORY, "a-el-light.png"), PICKER_IMAGE_PATH);
}

exportImages();
