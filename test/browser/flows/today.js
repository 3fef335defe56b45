const assert = require("node:assert/strict");
const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("lists celebrants after contacts are allowed on first run", async (context) => {
  const page = await openApp(context, { scenario: "first-run", date: "2027-05-03" });
  await pressButton(page, "Allow contacts");
  await assertVisible(page.getByText("Giorgos P."));
});

it("keeps the dark theme after a reload", async (context) => {
  const page = await openApp(context);
  await openTab(page, "Settings");
  await pressButton(page, "Theme");
  await page.getByRole("radio", { name: "Dark" }).click();
  await assertVisible(page.getByRole("button", { name: "Theme, Dark" }));
  await page.reload();
  const heading = page.getByRole("heading", { name: "17 January" });
  assert.equal(
    await heading.evaluate((element) => getComputedStyle(element).color),
    "rgb(247, 244, 243)",
  );
});

it("accepts touches again after a sheet is closed by its backdrop", async (context) => {
  const page = await openApp(context);
  await pressButton(page, "Antonis Karras");
  await page.getByRole("button", { name: "SMS" }).hover();
  await page.waitForTimeout(500);
  await page.mouse.click(195, 40);
  await pressButton(page, "Θεία Τόνια");
  await assertVisible(page.getByText("Happy name day, Tonia!"));
});

it("shows the app at phone width on a wide window", async (context) => {
  const page = await openApp(context, {}, { viewport: { width: 1280, height: 900 } });
  assert.equal((await page.getByRole("tablist").boundingBox()).width, 390);
});
