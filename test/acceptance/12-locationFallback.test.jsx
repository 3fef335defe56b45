import { screen } from "@testing-library/react-native";

import { renderSunMoon } from "../astronomy/sunMoonActions";
import { pressButton } from "../helpers/actions";

beforeEach(() => renderSunMoon({ date: "2027-01-17", locationPermission: "denied" }));

test("shows the times of Athens when location permission is denied", () => {
  expect(screen.getByRole("button", { name: "Location, Athens" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Sunrise, 07:39")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sunset, 17:31")).toBeOnTheScreen();
});

test("shows a note that leads to the city list", async () => {
  expect(screen.getByText(/Times are for Athens\./)).toBeOnTheScreen();
  await pressButton(/Choose your city/);
  expect(screen.getByLabelText("Search for a city")).toBeOnTheScreen();
});
