import { DEFAULT_SETTINGS } from "../../src/shared/settings/defaultSettings";
import { readSettings, updateSettings } from "../../src/shared/settings/settingsStorage";
import { createStorage } from "../backup/helpers";
import settingsVersion1 from "../fixtures/settingsVersion1.json";

function readStoredSettings(value) {
  return readSettings(createStorage({ settings: JSON.stringify({ ...settingsVersion1, value }) }));
}

test("reads the version 1 settings", async () => {
  expect(await readStoredSettings(settingsVersion1.value)).toMatchObject(settingsVersion1.value);
});

test.each([
  ["theme", "blue"],
  ["language", "constructor"],
  ["reminderEnabled", "false"],
  ["reminderTime", "24:00"],
  ["daysAhead", 4],
  ["widgetStyle", null],
  ["greetingTemplates", [7]],
  ["lat", 91],
  ["lastExportAt", "2027-13-01T00:00:00.000Z"],
  ["toString", true],
])("ignores the stored %s %j", async (name, value) => {
  expect(await readStoredSettings({ [name]: value })).toEqual(DEFAULT_SETTINGS);
});

test("ignores an object in every setting", async () => {
  const entries = Object.keys(DEFAULT_SETTINGS).map((name) => [name, {}]);
  expect(await readStoredSettings(Object.fromEntries(entries))).toEqual(DEFAULT_SETTINGS);
});

test("takes the whole default city when its time zone is unknown", async () => {
  const settings = await readStoredSettings({
    ...settingsVersion1.value,
    cityTimeZone: "Mars/Base",
  });
  expect(settings).toMatchObject({ cityName: "Athens", lat: 37.98, theme: "dark" });
});

test("refuses to store an invalid setting", async () => {
  await expect(updateSettings(createStorage(), { daysAhead: 4 })).rejects.toThrow("daysAhead");
});
