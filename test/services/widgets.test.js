import { requireNativeModule } from "expo";
import * as Linking from "expo-linking";
import { AppRegistry, Platform } from "react-native";
import { TextWidget } from "react-native-android-widget";
import { AndroidWidget } from "react-native-android-widget/lib/commonjs/AndroidWidget";

import { widgets } from "../../src/services/widgets";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-linking", () => ({ addEventListener: jest.fn() }));
// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(),
    requestPinWidget: jest.fn(),
  },
}));

const WIDGET_INFOS = [
  { widgetName: "NameDays", widgetId: 4, width: 130, height: 220 },
  { widgetName: "NameDays", widgetId: 9, width: 276, height: 102 },
];

function renderWidth({ width }) {
  const element = <TextWidget text={String(width)} />;
  return { light: element, dark: element };
}

function listDrawCalls() {
  return AndroidWidget.drawWidgetById.mock.calls.map(([trees, , widgetId]) => [
    widgetId,
    trees.dark.props.text,
  ]);
}

function runHeadlessTask(task, widgetAction) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  widgets.registerTask(task);
  const [, getHandler] = registerHeadlessTask.mock.lastCall;
  return getHandler()({ ...WIDGET_INFOS[0], widgetAction });
}

beforeEach(() => {
  jest.clearAllMocks();
  AndroidWidget.getWidgetInfo.mockResolvedValue(WIDGET_INFOS);
});

test("is supported on Android only", () => {
  expect(widgets.isSupported).toBe({ android: true, ios: false }[Platform.OS]);
});

test("draws each widget at its own size", async () => {
  await widgets.drawAll(renderWidth);
  expect(listDrawCalls()).toEqual([
    [4, "130"],
    [9, "276"],
  ]);
});

test("rejects when rendering fails", async () => {
  const render = () => {
    throw new Error("simulated failure of render");
  };
  await expect(widgets.drawAll(render)).rejects.toThrow("simulated failure of render");
});

test.each(["WIDGET_ADDED", "WIDGET_UPDATE", "WIDGET_RESIZED"])(
  "draws from the task on %s",
  async (widgetAction) => {
    await runHeadlessTask(async (draw) => draw(renderWidth), widgetAction);
    expect(listDrawCalls()).toEqual([[4, "130"]]);
  },
);

test("runs no task for a deleted widget", async () => {
  const task = jest.fn();
  await runHeadlessTask(task, "WIDGET_DELETED");
  expect(task).not.toHaveBeenCalled();
});

test("schedules the midnight update through the native module", async () => {
  const nativeModules = { MidnightAlarm: { scheduleAsync: jest.fn() } };
  requireNativeModule.mockImplementation((name) => nativeModules[name]);
  await widgets.scheduleMidnightUpdate();
  expect(nativeModules.MidnightAlarm.scheduleAsync).toHaveBeenCalledWith();
});

test("asks the launcher to pin the widget by name", async () => {
  await widgets.requestPin();
  expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith("NameDays");
});

test("passes the URL of a link to the listener", () => {
  const listener = jest.fn();
  widgets.subscribeToLinks(listener);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url: "rodi://today" });
  expect(listener).toHaveBeenCalledWith("rodi://today");
});
