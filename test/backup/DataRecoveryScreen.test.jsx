import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../helpers/actions";
import { importBytes, renderSettings } from "./backupActions";
import { createCsvBytes } from "./helpers";

const storedEntries = { birthdays: "{Ελένη" };

async function openRecovery(options) {
  const services = await renderSettings(options);
  await pressButton(/Open data recovery/);
  return services;
}

async function startAfresh() {
  await pressButton("Start afresh");
  await pressButton("Yes, start afresh");
}

async function shareUnreadableData({ files }) {
  await pressButton("Share the unreadable data");
  return Buffer.from(files.getSharedFiles()[0].bytes).toString();
}

test("lists each unreadable value with its cause", async () => {
  await openRecovery({ storedEntries: { ...storedEntries, settings: '{"formatVersion":2}' } });
  expect(screen.getByLabelText("Birthdays, The saved data is damaged.")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Settings and templates, Saved by a newer/)).toBeOnTheScreen();
});

test("offers no reset while the storage itself fails", async () => {
  await openRecovery({ failingServices: ["storage"] });
  expect(screen.queryByRole("button", { name: "Start afresh" })).not.toBeOnTheScreen();
});

test("reads the data on a retry after a storage failure", async () => {
  const { storage } = await openRecovery({ failingServices: ["storage"] });
  storage.stopFailing();
  await pressButton("Try again");
  expect(screen.getByText("Rodi can read all your data.")).toBeOnTheScreen();
});

test("reports a retry that fails", async () => {
  await openRecovery({ storedEntries });
  await pressButton("Try again");
  expect(screen.getByText("The data still can’t be read.")).toBeOnTheScreen();
});

test("shares the raw text", async () => {
  expect(await shareUnreadableData(await openRecovery({ storedEntries }))).toContain("{Ελένη");
});

test("restores a backup and preserves the unreadable text", async () => {
  const services = await openRecovery({ storedEntries });
  await importBytes(services, createCsvBytes("Anna,1,6,,"), "Restore a backup");
  await pressButton("Done");
  await pressButton("Done");
  await openTab("Birthdays");
  expect(screen.getByText("Anna")).toBeOnTheScreen();
  expect(services.storage.getEntries()["birthdays.unreadable.1"]).toBe("{Ελένη");
});

test("does not let an ordinary import replace unreadable data", async () => {
  const services = await renderSettings({ storedEntries });
  await importBytes(services, createCsvBytes("Anna,1,6,,"));
  expect(screen.getByText("Nothing was imported")).toBeOnTheScreen();
  expect(services.storage.getEntries()).toMatchObject(storedEntries);
});

test.each(["birthdays", "contactLinks", "settings", "greetingRecords"])(
  "starts afresh with unreadable %s",
  async (key) => {
    await openRecovery({ storedEntries: { [key]: "{" } });
    await startAfresh();
    expect(screen.getByText("All is well")).toBeOnTheScreen();
  },
);

test("shares the preserved text from Settings after starting afresh", async () => {
  const services = await openRecovery({ storedEntries });
  await startAfresh();
  await pressButton("Done");
  await pressButton(/^Data recovery/);
  expect(await shareUnreadableData(services)).toContain("{Ελένη");
});

test("returns to Settings, not to the refused import, after a recovery", async () => {
  await importBytes(await renderSettings({ storedEntries }), createCsvBytes("Anna,1,6,,"));
  await pressButton("Open data recovery");
  await startAfresh();
  await pressButton("Done");
  expect(screen.getByRole("button", { name: "File format" })).toBeOnTheScreen();
});
