// The library exports no other way to get the tree that Android receives, so its version is pinned.
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";

import { addDays } from "../../src/shared/lib/dates";
import { readLocalDay } from "../../src/shared/lib/localDay";
import { getInstant } from "../../src/shared/lib/timeZone";

export function buildWidgetTrees({ light, dark }) {
  return { light: buildWidgetTree(light), dark: buildWidgetTree(dark) };
}

/**
 * A home screen without widgets. `addWidget(size, onDraw?)` places one, and resolves to its
 * `drawings`: the `{ light, dark }` trees, oldest first.
 */
export function createFakeWidgets({ platform, clock, canPinWidget = true, onActivity }) {
  const placedWidgets = [];
  const linkListeners = new Set();
  let task;
  let alarmTimer;

  function drawWidget(widget, render) {
    const trees = buildWidgetTrees(render(widget.size));
    widget.drawings.push(trees);
    widget.onDraw?.(trees);
  }

  function runTask(widget) {
    return task((render) => drawWidget(widget, render));
  }

  function scheduleMidnightUpdate() {
    const { currentDate, timeZone } = readLocalDay(clock);
    const midnight = getInstant(addDays(currentDate, 1), "00:00", timeZone);
    clearTimeout(alarmTimer);
    alarmTimer = setTimeout(() => {
      scheduleMidnightUpdate();
      placedWidgets.forEach(runTask);
    }, midnight - clock.getNow());
  }

  return {
    asyncMethods: {
      scheduleMidnightUpdate,
      drawAll(render) {
        placedWidgets.forEach((widget) => drawWidget(widget, render));
        return placedWidgets.length;
      },
      requestPin() {
        onActivity("Asked the launcher to add the widget");
        return canPinWidget;
      },
    },
    members: {
      isSupported: platform === "android",
      registerTask(nextTask) {
        task = nextTask;
      },
      subscribeToLinks(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
      async addWidget(size, onDraw) {
        const widget = { size, onDraw, drawings: [] };
        placedWidgets.push(widget);
        await runTask(widget);
        return widget.drawings;
      },
      pressWidget({ props: { clickAction, clickActionData } }) {
        if (clickAction === "OPEN_URI") {
          linkListeners.forEach((listener) => listener(clickActionData.uri));
        }
      },
    },
  };
}
