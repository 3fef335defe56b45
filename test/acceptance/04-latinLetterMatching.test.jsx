import { screen } from "@testing-library/react-native";

import { renderContactsMatching } from "../contactLinks/helpers";
import { createContacts } from "../fakes/fakeContacts";

test('matches "Giorgos P." to St George automatically', async () => {
  await renderContactsMatching({ date: "2025-01-10", contacts: createContacts(["Giorgos P."]) });
  expect(screen.getByRole("button", { name: "Giorgos P., Giorgos · 23 Apr" })).toBeOnTheScreen();
});
