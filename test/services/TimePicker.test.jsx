import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import TimePicker from "../../src/services/TimePicker";
import { advanceTime, openTab, pressButton } from "../helpers/actions";
import { createServices, launchApp } from "../helpers/renderApp";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="wheels" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    async confirmInstant(instant) {
      act(() => nativePicker.getProps().onValueChange({}, instant));
      await advanceTime();
    },
  },
  ios: {
    getProps: () => screen.getByTestId("wheels").props,
    async confirmInstant(instant) {
      fireEvent(screen.getByTestId("wheels"), "valueChange", {}, instant);
      await pressButton("Save");
    },
  },
});

beforeEach(async () => {
  await launchApp({ ...createServices(), TimePicker });
  await openTab("Settings");
  await pressButton("Time, 08:00");
});

test("opens on the set time, whatever the phone's time zone", () => {
  const { mode, value, timeZoneName } = nativePicker.getProps();
  expect({ mode, value, timeZoneName }).toEqual({
    mode: "time",
    value: new Date("2000-01-01T08:00:00Z"),
    timeZoneName: "GMT",
  });
});

test("saves the confirmed time", async () => {
  await nativePicker.confirmInstant(new Date("2000-01-01T21:45:00Z"));
  expect(screen.getByRole("button", { name: "Time, 21:45" })).toBeOnTheScreen();
});
