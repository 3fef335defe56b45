import { screen } from "@testing-library/react-native";

import { readContactLinks } from "../../src/features/contacts/lib/readContactLinks";
import { assignFeast, pickFirstNameDay, renderContactsMatching } from "../contactLinks/helpers";
import { createContacts } from "../fakes/fakeContacts";
import { pressButton } from "../helpers/actions";
import { restartApp } from "../helpers/renderApp";

function renderOnFeastOfCharalampos(displayName) {
  return renderContactsMatching({ date: "2027-02-10", contacts: createContacts([displayName]) });
}

test('lists "Mpampis" on Today after he is assigned to Charalampos', async () => {
  const services = await renderOnFeastOfCharalampos("Mpampis");
  await pressButton(/^Mpampis,/);
  await pressButton("Change");
  await pickFirstNameDay("Charalampos");
  await restartApp(services);
  expect(screen.getByText("Mpampis")).toBeOnTheScreen();
  expect(await readContactLinks(services)).toMatchObject([{ source: "manual" }]);
});

test("lists an unmatched contact on Today after it is assigned to Charalampos", async () => {
  const services = await renderOnFeastOfCharalampos("Κουμπάρος");
  expect(screen.getByText("Unmatched")).toBeOnTheScreen();
  await assignFeast("Κουμπάρος", "Charalampos");
  await restartApp(services);
  expect(screen.getByText("Κουμπάρος")).toBeOnTheScreen();
});
