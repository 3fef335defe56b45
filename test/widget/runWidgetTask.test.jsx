import { screen } from "@testing-library/react-native";

import { storedBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { runWidgetTask } from "../../src/features/widget/lib/runWidgetTask";
import { updateSettings } from "../../src/shared/settings/settingsStorage";
import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContacts } from "../fakes/fakeContacts";
import { createServices, renderApp } from "../helpers/renderApp";
import { placeStyleBWidget, placeWidget } from "./placeWidget";
import { listLines } from "./widgetTree";

const date = "2027-01-07";
const DAMAGED_BIRTHDAYS = { [storedBirthdays.key]: "{" };

/** Opens the app once, so that it stores its contact matches, and closes it. */
async function createServicesWithCelebrants() {
  const services = await renderApp({
    date,
    contacts: createContacts(["Giannis Vlachos", "Ioanna Vlachou", "Maria Vlachou"]),
    storedEntries: createBirthdayEntries([{ name: "Eleni Vlachou", day: 7, month: 1 }]),
  });
  screen.unmount();
  return services;
}

test("counts the name days and birthdays of the user's people in style B", async () => {
  const drawings = await placeStyleBWidget(await createServicesWithCelebrants());
  expect(listLines(drawings)).toEqual(
    expect.arrayContaining(["Thursday 7 January", "Name days: 2", "Birthdays: 1"]),
  );
});

test("puts no person's name on the widget", async () => {
  const drawings = await placeStyleBWidget(await createServicesWithCelebrants());
  expect(JSON.stringify(drawings)).not.toContain("Vlach");
});

test("counts only birthdays after contacts access is revoked", async () => {
  const services = await createServicesWithCelebrants();
  services.contacts.setPermission("blocked");
  const drawings = await placeStyleBWidget(services);
  expect(listLines(drawings)).toEqual(expect.arrayContaining(["Contacts off", "Birthdays: 1"]));
});

test("prefers the language setting to the device language", async () => {
  const services = createServices({ date, language: "en" });
  await updateSettings(services.storage, { language: "el" });
  expect(listLines(await placeWidget(services))).toContain("Γιάννης");
});

test.each(["storage", "contacts", "widgets"])(
  "draws the date and names when the %s service fails",
  async (name) => {
    const services = createServices({ date, language: "el", failingServices: [name] });
    expect(listLines(await placeWidget(services))).toEqual(
      expect.arrayContaining(["7 Ιαν", "Γιάννης"]),
    );
  },
);

test("shows no count of zero when the birthdays cannot be read", async () => {
  const drawings = await placeStyleBWidget(
    createServices({ date, storedEntries: DAMAGED_BIRTHDAYS }),
  );
  expect(listLines(drawings)).not.toContain("Birthdays: 0");
});

test.each([
  [true, 1],
  [false, 0],
])(
  "with crashReports %s, a failed read leaves %i log entries",
  async (crashReports, entryCount) => {
    const services = createServices({ storedEntries: DAMAGED_BIRTHDAYS });
    await updateSettings(services.storage, { crashReports });
    await placeWidget(services);
    expect(await services.crashReporter.listEntries()).toHaveLength(entryCount);
  },
);

test("reports a failed drawing", async () => {
  const services = createServices();
  const error = new Error("simulated failure of draw");
  await runWidgetTask(services, () => {
    throw error;
  });
  expect(services.crashReporter.getReportedErrors()).toEqual([error]);
});
