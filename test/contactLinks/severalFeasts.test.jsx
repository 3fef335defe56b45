import { fireEvent, screen } from "@testing-library/react-native";

import { buildAgenda } from "../../src/features/agenda/lib/buildAgenda";
import { readContactLinks } from "../../src/features/contacts/lib/readContactLinks";
import { createContacts } from "../fakes/fakeContacts";
import { pressButton, pressControl } from "../helpers/actions";
import { renderApp, restartApp } from "../helpers/renderApp";

async function toggleFeasts(services, rowIndex, feastLabels) {
  await pressButton("Contacts matching");
  fireEvent.press(screen.getAllByRole("button", { name: /^Μαρία,/ })[rowIndex]);
  for (const feastLabel of feastLabels) {
    await pressControl("checkbox", feastLabel);
  }
  await restartApp(services);
}

async function readCelebrantIds(services, startDate) {
  const contactLinks = await readContactLinks(services);
  const [day] = buildAgenda({ startDate, dayCount: 1, contactLinks, birthdays: [] });
  return day.celebrants.map(({ contactId }) => contactId);
}

test("announces each of three contacts named Μαρία on her own feasts", async () => {
  const services = await renderApp({ contacts: createContacts(["Μαρία", "Μαρία", "Μαρία"]) });
  await toggleFeasts(services, 1, [/21 Nov/, /15 Aug/]);
  await toggleFeasts(services, 2, [/21 Nov/]);
  expect(await readCelebrantIds(services, "2027-08-15")).toEqual(["1", "3"]);
  expect(await readCelebrantIds(services, "2027-11-21")).toEqual(["2", "3"]);
});
