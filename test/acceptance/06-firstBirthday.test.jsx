import { screen, within } from "@testing-library/react-native";

import { fillNewBirthday } from "../birthdays/birthdayActions";
import { openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

test("lists the first birthday with its age and days left", async () => {
  await renderApp({ date: "2027-01-09" });
  await openTab("Birthdays");
  expect(screen.getByText("No birthdays yet — add one.")).toBeOnTheScreen();

  await fillNewBirthday({ name: "Eleni", day: "5", month: "March", year: "1990" });
  await pressButton("Save");

  const row = within(screen.getByRole("button", { name: /^Eleni,/ }));
  expect(row.getByText("Fri 5 Mar · turns 37")).toBeOnTheScreen();
  expect(row.getByText("55")).toBeOnTheScreen();
});
