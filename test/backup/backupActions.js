import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../helpers/actions";
import { renderApp } from "../helpers/renderApp";

/** Starts the app on the Settings tab, and returns its services. */
export async function renderSettings(options) {
  const services = await renderApp(options);
  await openTab("Settings");
  return services;
}

export function importBytes(services, bytes, buttonName = "Import") {
  services.files.setFileToPick({ name: "backup", bytes });
  return pressButton(buttonName);
}

/** Replaces the running app with a new installation, and imports `file` there. */
export async function importOnNewInstallation(file, options) {
  screen.unmount();
  await importBytes(await renderSettings(options), file.bytes);
}
