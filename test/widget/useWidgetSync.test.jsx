import { act, screen } from "@testing-library/react-native";

import { createContacts } from "../fakes/fakeContacts";
import { advanceTime, openTab, pressButton, pressControl, returnToApp } from "../helpers/actions";
import { createServices, launchApp } from "../helpers/renderApp";
import { placeStyleBWidget, placeWidget } from "./placeWidget";
import { listLines } from "./widgetTree";

async function launchWithWidget(addWidget) {
  const services = createServices({
    date: "2027-01-07",
    contacts: createContacts(["Giannis Vlachos"]),
    contactsPermission: "undetermined",
  });
  const drawings = await addWidget(services);
  await launchApp(services);
  return { services, drawings };
}

test("redraws at once in the chosen style", async () => {
  const { drawings } = await launchWithWidget(placeWidget);
  await openTab("Settings");
  await pressButton("Widget, A");
  await pressControl("radio", /^Style B\./);
  expect(listLines(drawings)).toContain("Birthdays: 0");
});

test("redraws at once in the chosen language", async () => {
  const { drawings } = await launchWithWidget(placeWidget);
  await openTab("Settings");
  await pressButton(/Language/);
  await pressControl("radio", "Ελληνικά");
  expect(listLines(drawings)).toContain("Γιάννης");
});

test("redraws style B when its counts change", async () => {
  const { drawings } = await launchWithWidget(placeStyleBWidget);
  await pressButton("Allow contacts");
  expect(listLines(drawings)).toContain("Name days: 1");
});

test("does not redraw while its content stays the same", async () => {
  const { drawings } = await launchWithWidget(placeWidget);
  const drawingCount = drawings.length;
  await pressButton("Allow contacts");
  await returnToApp();
  expect(drawings).toHaveLength(drawingCount);
});

test("sets the midnight alarm again at launch", async () => {
  const services = createServices();
  await placeWidget(services);
  const scheduleMidnightUpdate = jest.spyOn(services.widgets, "scheduleMidnightUpdate");
  await launchApp(services);
  expect(scheduleMidnightUpdate).toHaveBeenCalledTimes(1);
});

test("opens Today from another screen on a tap", async () => {
  const { services, drawings } = await launchWithWidget(placeWidget);
  await openTab("Settings");
  await pressButton("Widget, A");
  act(() => services.widgets.pressWidget(drawings.at(-1).light));
  await advanceTime();
  expect(screen.getByRole("heading", { name: "7 January" })).toBeOnTheScreen();
});
