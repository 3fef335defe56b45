import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { createContacts } from "../fakes/fakeContacts";
import { advanceTime, openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

async function renderMonth(options) {
  await renderApp(options);
  await openTab("Upcoming");
  await pressButton("Month");
}

async function swipeGrid(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    translationX,
    velocityX: 0,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId("month-swipe"), events));
  await advanceTime();
}

test.each([
  { date: "2027-01-09", translationX: -150, expectedMonth: "February 2027" },
  { date: "2027-01-09", translationX: 150, expectedMonth: "December 2026" },
  { date: "2027-01-09", translationX: -20, expectedMonth: "January 2027" },
  { date: "2099-12-09", translationX: -150, expectedMonth: "December 2099" },
  { date: "1900-01-09", translationX: 150, expectedMonth: "January 1900" },
])(
  "shows $expectedMonth after a swipe of $translationX on $date",
  async ({ date, translationX, expectedMonth }) => {
    await renderMonth({ date });
    await swipeGrid(translationX);
    expect(screen.getByRole("button", { name: expectedMonth })).toBeOnTheScreen();
  },
);

test("returns to today from another month", async () => {
  await renderMonth({ date: "2027-01-09" });
  await pressButton("Previous month");
  await pressButton("Return to today");
  expect(screen.getByRole("button", { name: "Saturday 9 January, today" })).toBeSelected();
});

test("opens a month of another decade from the picker", async () => {
  await renderMonth({ date: "2027-01-09" });
  await pressButton("January 2027");
  await pressButton("Ten years earlier");
  await pressButton("April");
  expect(screen.getByText("Saturday 1 April 2017")).toBeOnTheScreen();
});

test("names the markers of a day for screen readers", async () => {
  await renderMonth({
    contacts: createContacts(["Fotis"]),
    storedEntries: createBirthdayEntries([{ name: "Νονά", day: 6, month: 1 }]),
  });
  expect(screen.getByRole("button", { name: /^Wednesday 6 January/ })).toHaveAccessibleName(
    "Wednesday 6 January, Your people, Birthday, Holiday",
  );
});

test("lists the people of the selected day", async () => {
  await renderMonth({ contacts: createContacts(["8anasis"]) });
  await pressButton(/^Monday 18 January/);
  expect(screen.getByText("8anasis")).toBeOnTheScreen();
});

test("opens a name at the year of the selected day", async () => {
  await renderMonth({ date: "2027-01-01" });
  await pressButton("January 2027");
  await pressButton("Ten years later");
  await pressButton("January");
  await pressButton("Vasilis");
  expect(screen.getByText("1 January 2037")).toBeOnTheScreen();
});
