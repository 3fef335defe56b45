import { screen } from "@testing-library/react-native";

import { pressButton, typeText } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

export async function renderContactsMatching(options) {
  const services = await renderApp(options);
  await pressButton("Contacts matching");
  return services;
}

/** Opens a contact without a feast, and picks the first result of `query`. */
export async function assignFeast(displayName, query) {
  await pressButton(new RegExp(`^${displayName},`));
  await pressButton("Choose a name day");
  await pickFirstNameDay(query);
}

export async function pickFirstNameDay(query) {
  await typeText("Search names", query);
  const [option] = screen.getAllByRole("button", { name: /, \d+ \w+, / });
  await pressButton(option.props.accessibilityLabel);
}
