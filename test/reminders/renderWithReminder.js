import { createContacts } from "../fakes/fakeContacts";
import { advanceTime } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

export function waitForScheduling() {
  return advanceTime(1000);
}

/** Starts the app on 9 January 2027, with a contact who celebrates on the 17th. */
export async function renderWithReminder(options) {
  const services = await renderApp({ contacts: createContacts(["Antonis Karras"]), ...options });
  await waitForScheduling();
  return services;
}
