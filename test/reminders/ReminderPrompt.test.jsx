import { screen } from "@testing-library/react-native";

import { pressButton } from "../helpers/actions";
import { restartApp } from "../helpers/renderApp";
import { renderWithReminder, waitForScheduling } from "./renderWithReminder";

function renderBeforeRequest(options) {
  return renderWithReminder({ notificationsPermission: "undetermined", ...options });
}

function queryCard() {
  return screen.queryByText("Never miss a celebration");
}

test("shows no system prompt before a tap", async () => {
  const { notifications } = await renderBeforeRequest();
  expect(notifications.getPromptCount()).toBe(0);
});

test.each(["undetermined", "denied"])(
  "schedules once the card turns a permission of %s into granted",
  async (notificationsPermission) => {
    const { notifications } = await renderBeforeRequest({ notificationsPermission });
    await pressButton("Remind me");
    await waitForScheduling();
    expect(notifications.listPending()).toHaveLength(1);
  },
);

test("stays hidden while there is nobody to announce", async () => {
  await renderBeforeRequest({ contacts: [] });
  expect(queryCard()).toBeNull();
});

test.each(["granted", "denied", "blocked"])(
  "disappears when the answer is %s",
  async (promptResult) => {
    await renderBeforeRequest({ promptResult });
    await pressButton("Remind me");
    expect(queryCard()).toBeNull();
  },
);

test("stays dismissed after a restart", async () => {
  const services = await renderBeforeRequest();
  await pressButton("Not now");
  await restartApp(services);
  expect(queryCard()).toBeNull();
});
