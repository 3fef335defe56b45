const { it } = require("node:test");

const { pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("keeps a manual contact link after a reload", async (context) => {
  const page = await openApp(context, { date: "2027-02-10" });
  await pressButton(page, "Contacts matching");
  await pressButton(page, "No name day");
  await pressButton(page, "Κουμπάρος");
  await pressButton(page, "Choose a name day");
  await page.getByRole("searchbox", { name: "Search names" }).fill("Charalampos");
  await pressButton(page, "10 February,");
  await assertVisible(page.getByRole("checkbox", { name: "10 Feb", checked: true }));
  await page.reload();
  await assertVisible(page.getByText("Κουμπάρος"));
});

it("searches a list of 10,000 contacts", async (context) => {
  const page = await openApp(context, { scenario: "large" });
  await pressButton(page, "Contacts matching");
  await assertVisible(page.getByText("of 10000 contacts"));
  await pressButton(page, "Search contacts");
  await page.getByRole("searchbox").fill("vasilis");
  await assertVisible(page.getByText("Vasilis · 1 Jan"));
});
