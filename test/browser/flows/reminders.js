const { it } = require("node:test");

const { openTab, pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("schedules today's reminder after the card is accepted and the time is set", async (context) => {
  const page = await openApp(context, { notificationsPermission: "undetermined" });
  await pressButton(page, "Remind me");
  await openTab(page, "Settings");
  await pressButton(page, "Time, 08:00");
  await page.getByRole("textbox", { name: "Hour" }).fill("19");
  await pressButton(page, "Minute +1");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await assertVisible(page.getByText("Today, 19:01"));
});

it("sends a test reminder", async (context) => {
  const page = await openApp(context);
  await openTab(page, "Settings");
  await pressButton(page, "Send a test notification");
  await assertVisible(page.getByText("Notifications work"));
});
