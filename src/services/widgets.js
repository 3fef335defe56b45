import { requireNativeModule } from "expo";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdateById,
} from "react-native-android-widget";

/** app.json and MidnightReceiver.kt use the same name. */
const WIDGET_NAME = "NameDays";

/** A `render` function takes `{ width, height }` in dp and returns `{ light, dark }` elements. */
export const widgets = {
  isSupported: Platform.OS === "android",

  /** The system runs `task(draw)` for one widget, also while the app is closed. `draw` takes `render`. */
  registerTask(task) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction !== "WIDGET_DELETED") {
        await task((render) => renderWidget(render(widgetInfo)));
      }
    });
  },

  /** Draws each widget on the home screen, and resolves to their number. */
  async drawAll(render) {
    const widgetInfos = await getWidgetInfo(WIDGET_NAME);
    // Unlike `requestWidgetUpdate`, this call rejects when `render` throws.
    for (const { widgetId } of widgetInfos) {
      await requestWidgetUpdateById({ widgetName: WIDGET_NAME, widgetId, renderWidget: render });
    }
    return widgetInfos.length;
  },

  /** Makes the system run the task at each local midnight, for as long as a widget exists. */
  scheduleMidnightUpdate: async () => requireNativeModule("MidnightAlarm").scheduleAsync(),

  /** Asks the launcher to add a widget. Resolves to false when the launcher has no such dialog. */
  requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),

  /** Calls `listener(url)` when a link opens the running app. Returns the function that unsubscribes. */
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
