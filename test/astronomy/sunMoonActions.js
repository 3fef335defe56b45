import { pressButton, pressControl, typeText } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

/** The labels on 17 January 2027. The fake location service is in Thessaloniki. */
export const ATHENS_SUNRISE = "Sunrise, 07:39";
export const DEVICE_SUNRISE = "Sunrise, 07:49";

export function openSunMoon() {
  return pressButton(/^Sun & Moon/);
}

/** Starts the app, opens Sun & Moon and returns the services. */
export async function renderSunMoon(options) {
  const services = await renderApp({ date: "2027-01-17", ...options });
  await openSunMoon();
  return services;
}

export function openCityPicker() {
  return pressButton(/^Location,/);
}

export async function chooseCity(cityName) {
  await openCityPicker();
  await typeText("Search for a city", cityName);
  await pressControl("radio", new RegExp(cityName));
}

export async function chooseMyLocation() {
  await openCityPicker();
  await pressControl("radio", /My location/);
}
