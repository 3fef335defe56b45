const assert = require("node:assert/strict");
const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("keeps one birthday after a double click on Save and a reload", async (context) => {
  const page = await openApp(context, { scenario: "empty" });
  await openTab(page, "Birthdays");
  await pressButton(page, "Add birthday");
  await page.getByRole("textbox", { name: "Name" }).fill("Eleni");
  await page.keyboard.press("Enter");
  await page.keyboard.type("5");
  await page.keyboard.press("Enter");
  await page.getByRole("radio", { name: "March" }).click();
  await page.getByRole("textbox", { name: "Year" }).fill("1990");
  await page.getByRole("button", { name: "Save" }).dblclick();
  await assertVisible(page.getByRole("tablist"));

  await page.reload();
  await openTab(page, "Birthdays");
  await assertVisible(page.getByText("Fri 5 Mar · turns 37"));
  await assertVisible(page.getByText("1 person"));
});

it("undoes the deletion of a birthday", async (context) => {
  const page = await openApp(context);
  await openTab(page, "Birthdays");
  await pressButton(page, "Σοφία Λάμπρου");
  await pressButton(page, "More options");
  await pressButton(page, "Edit birthday");
  await pressButton(page, "Delete");
  await assertVisible(page.getByText("7 people"));
  await pressButton(page, "Undo");
  await assertVisible(page.getByText("8 people"));
});

it("scrolls the last birthday clear of the add button", async (context) => {
  const page = await openApp(context, {}, { viewport: { width: 320, height: 568 } });
  await openTab(page, "Birthdays");
  const lastRow = page.getByRole("button", { name: "Θεία Κατερίνα" });
  await lastRow.evaluate((element) => element.scrollIntoView());
  const rowBox = await lastRow.boundingBox();
  const buttonBox = await page.getByRole("button", { name: "Add birthday" }).boundingBox();
  assert.ok(rowBox.y + rowBox.height <= buttonBox.y);
});
