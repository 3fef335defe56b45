import { Platform } from "react-native";

import { createBirthdayEntries } from "../birthdays/birthdayEntries";
import { greetPerson } from "../greetings/greetActions";
import { renderApp } from "../helpers/renderApp";

test("opens the messaging app with the greeting for a birthday", async () => {
  const birthday = { name: "Eleni", day: 5, month: 3, phone: "+30 690 000 0001" };
  const { linking } = await renderApp({
    date: "2027-03-05",
    storedEntries: createBirthdayEntries([birthday]),
  });

  await greetPerson("Eleni", "SMS");

  const separator = Platform.select({ android: "?", ios: "&" });
  const body = "Happy%20birthday%2C%20Eleni!%20Have%20a%20wonderful%20year.";
  expect(linking.getOpenedUrls()).toEqual([`sms:+306900000001${separator}body=${body}`]);
});
