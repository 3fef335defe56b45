const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

/** A wide window has the panel with the widgets. */
async function openStyleScreen(context) {
  const page = await openApp(context, {}, { viewport: { width: 1280, height: 900 } });
  await openTab(page, "Settings");
  await pressButton(page, "Widget");
  return page;
}

it("redraws the widget in the chosen style", async (context) => {
  const page = await openStyleScreen(context);
  await page.getByRole("radio", { name: "Style B" }).click();
  await assertVisible(page.locator(".widget").getByText("Birthdays: 1"));
});

it("opens Today on a tap on the widget", async (context) => {
  const page = await openStyleScreen(context);
  await page.locator(".widget").first().click();
  await assertVisible(page.getByRole("tab", { name: "Today", selected: true }));
});
