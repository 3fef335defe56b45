import { screen } from "@testing-library/react-native";

import { applyLinkChanges } from "../../src/features/contacts/lib/linkRecords";
import { createPerson } from "../contactLinks/createPerson";
import transferFile from "../fixtures/transferFileVersion1.json";
import { openTab, pressButton } from "../helpers/actions";
import { importBytes, importOnNewInstallation, renderSettings } from "./backupActions";
import { encodeText, OLD_PHONE_ENTRIES } from "./helpers";

async function shareFile(buttonName, options) {
  const { files } = await renderSettings(options);
  await pressButton("Transfer to new phone");
  await pressButton(buttonName);
  return files.getSharedFiles()[0];
}

test("binds a link by fingerprint when the new phone grants permission after the import", async () => {
  const date = "2027-08-15";
  const mother = createPerson("7", "Μαμά", "6900000001");
  const links = applyLinkChanges([], {
    contacts: [mother],
    changes: { nameDayId: "maria.dormition" },
    updatedAt: "2027-01-01T00:00:00.000Z",
  });
  const storedEntries = { contactLinks: JSON.stringify({ formatVersion: 1, value: links }) };
  const file = await shareFile("Share everything", { date, contacts: [mother], storedEntries });

  const contacts = [
    createPerson("7", "Συνεργείο", "2100000002"),
    createPerson("90", "Μαμά", "+30 690 000 0001"),
  ];
  await importOnNewInstallation(file, { date, contacts, contactsPermission: "undetermined" });
  await pressButton(/Allow contacts/);
  await pressButton("Done");
  await openTab("Today");

  expect(screen.getByRole("button", { name: /^Μαμά,/ })).toBeOnTheScreen();
  expect(screen.queryByText("Συνεργείο")).not.toBeOnTheScreen();
});

test("shows imported settings at once", async () => {
  const bytes = encodeText(JSON.stringify({ ...transferFile, settings: { language: "el" } }));
  await importBytes(await renderSettings(), bytes);
  expect(screen.getByText(/^2 προστέθηκαν/)).toBeOnTheScreen();
});

test("shows Today after importing an unknown feast and time zone", async () => {
  const birthdays = [{ ...transferFile.birthdays[0], day: 9, month: 1, nameDayId: "unknown" }];
  const settings = { ...transferFile.settings, cityTimeZone: "Mars/Base" };
  const bytes = encodeText(JSON.stringify({ ...transferFile, birthdays, settings }));
  await importBytes(await renderSettings(), bytes);
  await pressButton("Done");
  await openTab("Today");
  expect(screen.getByRole("button", { name: /^Ελένη Δήμου,/ })).toBeOnTheScreen();
});

test("shares the CSV alone without counting it as an export", async () => {
  const storedEntries = { birthdays: OLD_PHONE_ENTRIES.birthdays };
  expect(await shareFile("Share birthdays", { storedEntries })).toMatchObject({
    mimeType: "text/csv",
  });
  await pressButton("Back");
  expect(screen.getByText("No export yet")).toBeOnTheScreen();
});

test("shows a failed share", async () => {
  await shareFile("Share everything", { failingServices: ["files"] });
  expect(screen.getByText(/^The file couldn’t be shared/)).toBeOnTheScreen();
});
