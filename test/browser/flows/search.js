const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("searches a name in Greeklish and links a contact to it", async (context) => {
  const page = await openApp(context);
  await pressButton(page, "Search");
  await page.getByRole("searchbox").pressSequentially("maria");
  await pressButton(page, "Maria · Μαρία");
  await pressButton(page, "Link contact");
  await page.getByRole("searchbox", { name: "Search contacts" }).fill("mama");
  await pressButton(page, "Μαμά");
  await assertVisible(page.getByRole("button", { name: "Μαμά, Your choice" }));
});

it("swipes the month grid to the next month", async (context) => {
  const page = await openApp(context);
  await openTab(page, "Upcoming");
  await pressButton(page, "Month");
  const { x, y } = await page.getByRole("button", { name: "Saturday 16 January" }).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 180, y + 20, { steps: 10 });
  await page.mouse.up();
  await assertVisible(page.getByText("Monday 1 February · in 15 days"));
});
