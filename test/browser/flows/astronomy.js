const { it } = require("node:test");

const { pressButton } = require("../../../dev/browser/actions");
const { assertVisible, openApp } = require("../preview");

it("shows a city chosen in Sun & Moon on Today", async (context) => {
  const page = await openApp(context, { locationPermission: "denied", date: "2027-01-17" });
  await pressButton(page, "Sun & Moon");
  await pressButton(page, "Choose your city");
  await page.getByRole("searchbox").fill("Μελβ");
  await page.getByRole("radio", { name: "Melbourne" }).click();
  await assertVisible(page.getByText("Melbourne: local time, 9 hours ahead of your phone."));
  await pressButton(page, "Back");
  await assertVisible(page.getByRole("button", { name: "Melbourne: local time, Sunrise 06:16" }));
});

it("locates the phone from Sun & Moon", async (context) => {
  const page = await openApp(context, { locationPermission: "undetermined", date: "2027-01-17" });
  await pressButton(page, "Sun & Moon");
  await pressButton(page, "Use my location");
  await assertVisible(page.getByLabel("Sunrise, 07:49"));
});
