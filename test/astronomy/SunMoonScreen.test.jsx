import { screen } from "@testing-library/react-native";

import { advanceTime, pressButton, typeText } from "../helpers/actions";
import { restartApp } from "../helpers/renderApp";
import { chooseCity, openCityPicker, openSunMoon, renderSunMoon } from "./sunMoonActions";

const TROMSO = {
  locationPermission: "granted",
  coordinates: "69.65,18.96",
  timeZone: "Europe/Oslo",
};

test.each([
  "Day length, 9 h 52 min",
  "Moonrise, 12:17",
  "Moonset, 02:13",
  "Next full moon, 22 Jan",
])("shows %s", async (label) => {
  await renderSunMoon();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test("shows the phase with its illumination", async () => {
  await renderSunMoon();
  expect(screen.getByText("Waxing gibbous")).toBeOnTheScreen();
  expect(screen.getByText("Illumination 67%")).toBeOnTheScreen();
});

test("steps to the next day", async () => {
  await renderSunMoon();
  await pressButton("Next day");
  expect(screen.getByLabelText("Moonrise, 13:01")).toBeOnTheScreen();
});

test("names the year of a day in another year", async () => {
  await renderSunMoon({ date: "2027-01-01" });
  await pressButton("Previous day");
  expect(screen.getByText("Thursday 31 December 2026")).toBeOnTheScreen();
});

test("returns to today", async () => {
  await renderSunMoon();
  await pressButton("Next day");
  await pressButton(/Back to today/);
  expect(screen.getByText("Sunday 17 January")).toBeOnTheScreen();
});

test("moves to the new day at midnight", async () => {
  await renderSunMoon({ time: "23:59" });
  await advanceTime(70_000);
  expect(screen.getByText("Monday 18 January")).toBeOnTheScreen();
});

test("raises the sun while the screen is open", async () => {
  await renderSunMoon({ time: "07:39" });
  expect(screen.queryByTestId("sun-halo")).toBeNull();
  await advanceTime(70_000);
  expect(screen.getByTestId("sun-halo")).toBeOnTheScreen();
});

test("explains a day without a moonrise", async () => {
  await renderSunMoon({ date: "2027-01-28" });
  expect(screen.getByLabelText("Moonrise, None")).toBeOnTheScreen();
  expect(screen.getByText(/No moonrise on this day/)).toBeOnTheScreen();
});

test.each([
  ["2027-06-21", "Midnight sun: the sun doesn’t set on this day."],
  ["2027-12-21", "Polar night: the sun doesn’t rise on this day."],
])("explains %s in Tromsø", async (date, expectedText) => {
  await renderSunMoon({ ...TROMSO, date });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows Athens in its own time zone on a phone in Melbourne", async () => {
  await renderSunMoon({ date: "2027-01-07", timeZone: "Australia/Melbourne" });
  expect(screen.getByLabelText("Sunrise, 07:41")).toBeOnTheScreen();
  expect(screen.getByText("Athens: local time, 9 hours behind your phone.")).toBeOnTheScreen();
});

test("has no zone note when another zone shows the same time", async () => {
  await renderSunMoon({ timeZone: "Asia/Nicosia" });
  expect(screen.queryByText(/local time/)).toBeNull();
});

test("drops the fallback note once a city is chosen", async () => {
  await renderSunMoon();
  await chooseCity("Athens");
  expect(screen.queryByText("Choose your city")).toBeNull();
});

test("keeps the chosen city after a restart", async () => {
  const services = await renderSunMoon();
  await chooseCity("Corfu");
  await restartApp(services);
  await openSunMoon();
  expect(screen.getByLabelText("Sunrise, 07:59")).toBeOnTheScreen();
});

test("says when no city matches", async () => {
  await renderSunMoon();
  await openCityPicker();
  await typeText("Search for a city", "Tokyo");
  expect(screen.getByText("No city found")).toBeOnTheScreen();
});

test("says when the city could not be saved", async () => {
  const { storage } = await renderSunMoon();
  storage.startFailing(["setItem"]);
  await chooseCity("Corfu");
  expect(screen.getByText("Your change wasn’t saved. Try again.")).toBeOnTheScreen();
});
