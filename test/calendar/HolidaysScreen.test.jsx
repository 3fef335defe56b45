import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, openTab, pressButton, returnToApp } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";
import { selectYear } from "../search/searchActions";

async function renderHolidays(date) {
  const services = await renderApp({ date });
  await openTab("Holidays");
  return services;
}

async function selectWorldDays() {
  fireEvent.press(screen.getByText("World days"));
  await advanceTime();
}

test("offers no year before the current one", async () => {
  await renderHolidays("2027-01-09");
  expect(screen.getByRole("button", { name: "Previous year" })).toBeDisabled();
});

test.each([
  ["2027-01-09", 2037],
  ["2095-01-09", 2099],
])("on %s offers no year after %i", async (date, lastYear) => {
  await renderHolidays(date);
  await selectYear(lastYear);
  expect(screen.getByRole("button", { name: "Next year" })).toBeDisabled();
});

test("leaves a selected year once it has ended", async () => {
  const { clock } = await renderHolidays("2027-12-31");
  await selectYear(2027);
  clock.setNow(new Date("2028-01-01T10:00:00Z"));
  await returnToApp();
  expect(screen.getByText("Sunday 16 April 2028")).toBeOnTheScreen();
});

test("marks a long weekend", async () => {
  await renderHolidays("2027-01-09");
  expect(screen.getByLabelText(/^Good Friday/)).toHaveTextContent(/4-day weekend/);
});

test("marks only the holidays before today as passed", async () => {
  await renderHolidays("2027-01-06");
  expect(screen.getByLabelText(/passed/)).toHaveTextContent(/New Year's Day/);
});

test("counts the days to the next holiday", async () => {
  await renderHolidays("2027-01-17");
  expect(screen.getByLabelText(/^Clean Monday/)).toHaveTextContent(/in 57 days/);
});

test.each([
  ["2027-01-09", 1],
  ["2028-01-09", 0],
])("on %s has %i notes that 1 May may move", async (date, expectedCount) => {
  await renderHolidays(date);
  expect(screen.queryAllByText(/usually moves the holiday/)).toHaveLength(expectedCount);
});

test("starts the world days at the next one", async () => {
  await renderHolidays("2027-05-09");
  await selectWorldDays();
  expect(screen.getByLabelText("Mother's Day, Sunday 9 May 2027, today")).toBeOnTheScreen();
});

test("reveals the past world days", async () => {
  await renderHolidays("2027-05-09");
  await selectWorldDays();
  await pressButton(/^Earlier this year/);
  expect(screen.getByText("World Braille Day")).toBeOnTheScreen();
});
