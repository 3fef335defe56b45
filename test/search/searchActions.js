import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

export function typeQuery(query) {
  return typeText("Name, saint or holiday", query);
}

export async function renderSearch(query, options) {
  const services = await renderApp(options);
  await pressButton("Search");
  await typeQuery(query);
  return services;
}

export async function openNameDetail(greekName) {
  await pressButton("Search");
  await typeQuery(greekName);
  await pressButton(new RegExp(` · ${greekName},`));
}

export async function renderNameDetail(greekName, options) {
  const services = await renderApp(options);
  await openNameDetail(greekName);
  return services;
}

export async function selectYear(year) {
  await pressButton(/^Choose a year/);
  await pressControl("radio", String(year));
}

/** Returns the accessible name of each result, in order. */
export function listResultLabels() {
  return screen
    .queryAllByRole("button", { name: /day \d+ \w+ \d{4}/ })
    .map((row) => row.props.accessibilityLabel);
}
