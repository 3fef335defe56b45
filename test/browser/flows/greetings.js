const assert = require("node:assert/strict");
const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("greets two people in a row, with two taps each", async (context) => {
  const page = await openApp(context, { language: "el" });
  for (const name of ["Antonis Karras", "SMS", "Ελένη Δήμου", "SMS"]) {
    await pressButton(page, name);
  }
  await assertVisible(page.getByText("Ευχήθηκες σε 2 από"));
  const urls = await page.evaluate(() => window.services.linking.getOpenedUrls());
  assert.match(decodeURIComponent(urls.join()), /πολλά, Αντώνη!.*πολλά, Ελένη!/);
});

it("goes from the Greet sheet to the contact's feasts", async (context) => {
  const page = await openApp(context);
  for (const name of ["Antonis Karras", "More options", "Celebrates on another day"]) {
    await pressButton(page, name);
  }
  await page.getByRole("switch", { name: "Ignore" }).click();
  await assertVisible(page.getByRole("switch", { name: "Ignore", checked: true }));
});

it("saves a new greeting with the name inserted", async (context) => {
  const page = await openApp(context);
  await openTab(page, "Settings");
  await pressButton(page, "Greeting templates");
  await pressButton(page, "Add a name day greeting");
  await page.getByLabel("Greeting text").pressSequentially("Cheers,");
  await pressButton(page, "Insert the name");
  await pressButton(page, "Save");
  await assertVisible(page.getByRole("button", { name: "Cheers, {name}" }));
});
