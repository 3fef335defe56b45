import { useMutation } from "@tanstack/react-query";

import { useServices } from "../../../shared/providers/ServicesProvider";
import { renderWidget } from "../drawing/renderWidget";

/** The mutation takes the result of `createWidgetContent`. */
export function useDrawWidgetsMutation() {
  const { widgets } = useServices();
  return useMutation({
    // Mutations of one scope run in order, so the latest content is drawn last.
    scope: { id: "drawWidgets" },
    async mutationFn(content) {
      const widgetCount = await widgets.drawAll((size) => renderWidget(content, size));
      // A force-stop cancels the alarm.
      if (widgetCount > 0) {
        await widgets.scheduleMidnightUpdate();
      }
    },
  });
}

/** The mutation resolves to whether the launcher offered to add the widget. */
export function usePinWidgetMutation() {
  const { widgets } = useServices();
  return useMutation({ mutationFn: () => widgets.requestPin() });
}
