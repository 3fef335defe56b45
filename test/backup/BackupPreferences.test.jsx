import { screen } from "@testing-library/react-native";

import { openEditForm } from "../birthdays/birthdayActions";
import { openTab, pressButton } from "../helpers/actions";
import { importBytes, renderSettings } from "./backupActions";
import { createCsvBytes, encodeText, HEADER, OLD_PHONE_ENTRIES } from "./helpers";

const storedEntries = { birthdays: OLD_PHONE_ENTRIES.birthdays };

describe("Export", () => {
  test("saves a timestamped file and shows the date", async () => {
    const { files } = await renderSettings({ storedEntries });
    await pressButton(/^Export/);
    expect(files.getSavedFiles()[0].name).toMatch(/^rodi-birthdays-2027-01-09-0900\d\d\.csv$/);
    expect(screen.getByText("9 Jan 2027 · no changes since")).toBeOnTheScreen();
  });

  test("counts a deletion as a change", async () => {
    await renderSettings({ storedEntries });
    await pressButton(/^Export/);
    await openTab("Birthdays");
    await openEditForm("Giorgos");
    await pressButton("Delete");
    await openTab("Settings");
    expect(screen.getByText("9 Jan 2027 · birthdays changed since")).toBeOnTheScreen();
  });

  test("records nothing when the picker is cancelled", async () => {
    await renderSettings({ storedEntries, saveResult: "cancelled" });
    await pressButton(/^Export/);
    expect(screen.getByText("No export yet")).toBeOnTheScreen();
  });

  test("shows a failed save", async () => {
    await renderSettings({ storedEntries, failingServices: ["files"] });
    await pressButton(/^Export/);
    expect(screen.getByText(/^The file wasn’t saved/)).toBeOnTheScreen();
  });

  test("still saves the file while the settings are unreadable", async () => {
    await renderSettings({ storedEntries: { ...storedEntries, settings: "{" } });
    await pressButton(/^Export/);
    expect(screen.getByText(/^The file was saved/)).toBeOnTheScreen();
  });

  test("explains that an empty list has nothing to export", async () => {
    await renderSettings();
    await pressButton(/^Export/);
    expect(screen.getByText("There are no birthdays to export yet.")).toBeOnTheScreen();
  });
});

describe("Import", () => {
  test("lists each skipped row with its line and reason", async () => {
    const services = await renderSettings({ storedEntries });
    await importBytes(services, createCsvBytes("Anna,1,1,,", "Giorgos,29,2,,", "Nikos,2,2,58,"));
    expect(screen.getByText("1 added, 2 skipped")).toBeOnTheScreen();
    expect(screen.getByLabelText("line 3, Giorgos, Already in your list.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^line 4, Nikos, “58”: The year needs four/)).toBeOnTheScreen();
  });

  test.each([
    ["Not a birthday file", encodeText("first,last")],
    ["This file isn’t UTF-8 text", Uint8Array.of(0xc5, 0xeb)],
    ["This file is too large", new Uint8Array(6_000_000)],
    ["This file is damaged", encodeText('{"format":"rodi-transfer"')],
    ["This file is from a newer Rodi", encodeText('{"format":"rodi-transfer","formatVersion":2}')],
  ])("shows the refusal: %s", async (title, bytes) => {
    await importBytes(await renderSettings(), bytes);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test("returns to Settings after a second file replaces a refused one", async () => {
    const services = await renderSettings();
    await importBytes(services, encodeText("first,last"));
    await importBytes(services, createCsvBytes("Anna,1,1,,"), "Choose another file");
    await pressButton("Done");
    expect(screen.getByRole("button", { name: "File format" })).toBeOnTheScreen();
  });

  test("stays in Settings when the picker is cancelled", async () => {
    await renderSettings();
    await pressButton("Import");
    expect(screen.getByRole("button", { name: "Import" })).toBeEnabled();
  });

  test("shows a failed write and adds no row", async () => {
    const services = await renderSettings({ storedEntries });
    services.storage.startFailing(["setItems"]);
    await importBytes(services, createCsvBytes("Anna,1,1,,"));
    expect(screen.getByText(/^The import didn’t finish/)).toBeOnTheScreen();
    expect(services.storage.getEntries()).toMatchObject(storedEntries);
  });
});

test("File format shows the header", async () => {
  await renderSettings();
  await pressButton("File format");
  expect(screen.getByText(HEADER)).toBeOnTheScreen();
});
