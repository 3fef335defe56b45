import { renderWidget } from "../drawing/renderWidget";
import { readWidgetInputs } from "./readWidgetInputs";
import { createWidgetContent } from "./widgetContent";

/** The task of `widgets.registerTask`. It runs without React, and reports each failure. */
export async function runWidgetTask(services, draw) {
  const { crashReporter, widgets } = services;
  const errors = [];
  // The alarm comes first, so that a failed drawing does not cancel the next day's.
  await widgets.scheduleMidnightUpdate().catch((error) => errors.push(error));
  try {
    const { inputs, settings, errors: readErrors } = await readWidgetInputs(services);
    errors.push(...readErrors);
    crashReporter.setEnabled(settings.crashReports);
    draw((size) => renderWidget(createWidgetContent(inputs), size));
  } catch (error) {
    errors.push(error);
  }
  await Promise.all(errors.map((error) => crashReporter.report(error)));
}
