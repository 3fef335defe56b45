const fs = require("node:fs");
const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { chooseFile } = require("../../../dev/browser/chooseFile");
const { assertVisible, openApp } = require("../preview");

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), content: fs.readFileSync(await download.path()) };
}

async function importIntoEmptyApp(context, file) {
  const page = await openApp(context, { scenario: "empty" });
  await openTab(page, "Settings");
  await chooseFile(page, "Import", file);
  return page;
}

it("imports an exported file into an empty app", async (context) => {
  const oldPage = await openApp(context);
  await openTab(oldPage, "Settings");
  const newPage = await importIntoEmptyApp(context, await downloadFile(oldPage, "Export"));
  await assertVisible(newPage.getByText("8 added, 0 skipped"));
});

it("keeps the birthdays of a transfer file after a reload", async (context) => {
  const oldPage = await openApp(context);
  await openTab(oldPage, "Settings");
  await pressButton(oldPage, "Transfer to new phone");
  const newPage = await importIntoEmptyApp(
    context,
    await downloadFile(oldPage, "Share everything"),
  );
  await pressButton(newPage, "Done");
  await newPage.reload();
  await openTab(newPage, "Birthdays");
  await assertVisible(newPage.getByText("8 people"));
});
