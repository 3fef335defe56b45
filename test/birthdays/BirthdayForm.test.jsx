import { fireEvent, screen } from "@testing-library/react-native";

import { generateBirthdays } from "../../benchmark/generateBirthdays";
import {
  MAX_BIRTHDAY_COUNT,
  readBirthdays,
} from "../../src/features/birthdays/lib/birthdayStorage";
import { advanceTime, pressButton, typeText } from "../helpers/actions";
import { fillNewBirthday, openEditForm, renderBirthdaysTab } from "./birthdayActions";
import { createBirthday } from "./birthdayEntries";

const ELENI = createBirthday(0, { name: "Eleni", day: 5, month: 3, year: 1990, isFavorite: true });
const ELENI_INPUT = { name: "Eleni", day: "5", month: "March", year: "1990" };

async function renderFilledForm(storedBirthdays = [], input = ELENI_INPUT) {
  const services = await renderBirthdaysTab(storedBirthdays);
  await fillNewBirthday(input);
  return services;
}

async function renderEditForm() {
  const services = await renderBirthdaysTab([ELENI]);
  await openEditForm("Eleni");
  return services;
}

test("shows an error on each empty required field", async () => {
  await renderBirthdaysTab([]);
  await pressButton("Add birthday");
  await pressButton("Save");
  expect(screen.getAllByRole("alert").map(({ props }) => props.children)).toEqual([
    "Enter a name.",
    "Enter the day.",
    "Choose the month.",
  ]);
});

test("removes an error once its field is corrected", async () => {
  await renderFilledForm([], { ...ELENI_INPUT, day: "31", month: "April" });
  await pressButton("Save");
  expect(screen.getByText("That month has no such day.")).toBeOnTheScreen();
  await typeText("Day", "30");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("previews the days left and the age", async () => {
  await renderFilledForm();
  expect(screen.getByText("Birthday in 55 days · turns 37")).toBeOnTheScreen();
});

test("asks for a distinguishing name for a duplicate", async () => {
  await renderFilledForm([ELENI], { ...ELENI_INPUT, name: " ELENI" });
  await pressButton("Save");
  expect(screen.getByRole("alert", { name: /Add a surname or a nickname/ })).toBeOnTheScreen();
});

test("adds one record on a double tap of Save", async () => {
  const { storage } = await renderFilledForm();
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(await readBirthdays(storage)).toHaveLength(1);
});

test("keeps the form and shows an error when the write fails", async () => {
  const { storage } = await renderFilledForm();
  storage.startFailing(["setItem"]);
  await pressButton("Save");
  expect(screen.getByText("Your change wasn’t saved. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Eleni");
});

test("saves on a second attempt after a failed write", async () => {
  const { storage } = await renderFilledForm();
  storage.startFailing(["setItem"]);
  await pressButton("Save");
  storage.stopFailing();
  await pressButton("Save");
  expect(screen.getByText("Fri 5 Mar · turns 37")).toBeOnTheScreen();
});

test("names the limit when the list is full", async () => {
  await renderFilledForm(generateBirthdays(MAX_BIRTHDAY_COUNT));
  await pressButton("Save");
  expect(screen.getByText(/Rodi holds up to 3000 birthdays/)).toBeOnTheScreen();
});

test("shows an edit in the list", async () => {
  await renderEditForm();
  await typeText("Year", "1980");
  await pressButton("Save");
  expect(screen.getByText("Fri 5 Mar · turns 47")).toBeOnTheScreen();
});

test("leaves an unchanged form without a question", async () => {
  await renderEditForm();
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Add birthday" })).toBeOnTheScreen();
});

test("keeps the typed text when leaving is cancelled", async () => {
  await renderEditForm();
  await typeText("Name", "Lena");
  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lena");
});

test("returns to the unchanged list when changes are discarded", async () => {
  await renderEditForm();
  await typeText("Name", "Lena");
  await pressButton("Back");
  await pressButton("Discard");
  expect(screen.getByRole("button", { name: /^Eleni,/ })).toBeOnTheScreen();
});

test("deletes from an edited form without a question", async () => {
  await renderEditForm();
  await typeText("Name", "Lena");
  await pressButton("Delete");
  expect(screen.getByText("No birthdays yet — add one.")).toBeOnTheScreen();
});

test("restores the identical record on undo", async () => {
  const { storage } = await renderEditForm();
  await pressButton("Delete");
  await pressButton("Undo");
  expect(screen.getByRole("button", { name: /^Eleni,/ })).toBeOnTheScreen();
  expect(await readBirthdays(storage)).toEqual([ELENI]);
});
