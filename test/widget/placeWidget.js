import { runWidgetTask } from "../../src/features/widget/lib/runWidgetTask";
import { updateSettings } from "../../src/shared/settings/settingsStorage";
import { SQUARE_SIZE, WIDE_SIZE } from "./widgetTree";

/** Registers the task as index.js does, adds a widget, and resolves to its drawings. */
export function placeWidget(services, size = SQUARE_SIZE) {
  services.widgets.registerTask((draw) => runWidgetTask(services, draw));
  return services.widgets.addWidget(size);
}

export async function placeStyleBWidget(services) {
  await updateSettings(services.storage, { widgetStyle: "B" });
  return placeWidget(services, WIDE_SIZE);
}
