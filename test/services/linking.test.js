import * as Linking from "expo-linking";

import { linking } from "../../src/services/linking";

jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test("opens a URL unchanged", async () => {
  await linking.openUrl("sms:690?body=a%26b");
  expect(Linking.openURL).toHaveBeenCalledWith("sms:690?body=a%26b");
});

test("rejects when no app handles the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("no activity"));
  await expect(linking.openUrl("tel:690")).rejects.toThrow("no activity");
});

test("opens the system settings", async () => {
  await linking.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
