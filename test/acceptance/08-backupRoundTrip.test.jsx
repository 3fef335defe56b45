import { screen } from "@testing-library/react-native";

import { importOnNewInstallation, renderSettings } from "../backup/backupActions";
import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { openTab, pressButton } from "../helpers/actions";

const BIRTHDAYS = [
  { name: "Ελένη Δήμου", day: 5, month: 3, year: 1990, phone: "+30 690 000 0001" },
  { name: "Giorgos", day: 29, month: 2 },
  { name: "Λάμπρου, Σοφία", day: 17, month: 9, year: 1958 },
];

test("restores three exported birthdays after a reinstall", async () => {
  const { files } = await renderSettings({ storedEntries: createBirthdayEntries(BIRTHDAYS) });
  await pressButton(/^Export/);

  await importOnNewInstallation(files.getSavedFiles()[0]);
  expect(screen.getByText("3 added, 0 skipped")).toBeOnTheScreen();

  await pressButton("Done");
  await openTab("Birthdays");
  BIRTHDAYS.forEach(({ name }) => expect(screen.getByText(name)).toBeOnTheScreen());
});
