import { screen } from "@testing-library/react-native";

import { readBirthdays } from "../../src/features/birthdays/lib/birthdayStorage";
import { fillNewBirthday, renderBirthdaysTab } from "../birthdays/birthdayActions";
import { pressButton } from "../helpers/actions";

const ERROR_MESSAGE = "The date of birth can’t be in the future.";

test("blocks saving next year, with an error on the year field", async () => {
  const { storage } = await renderBirthdaysTab([], { date: "2027-01-09" });
  await fillNewBirthday({ name: "Eleni", day: "5", month: "March", year: "2028" });
  await pressButton("Save");

  expect(screen.getByRole("alert", { name: ERROR_MESSAGE })).toBeOnTheScreen();
  expect(screen.getByLabelText("Year")).toHaveProp("accessibilityHint", ERROR_MESSAGE);
  expect(await readBirthdays(storage)).toEqual([]);
});
