import { useCallback, useEffect } from "react";

import { useOpenTodayOnTap } from "../../../shared/hooks/useOpenTodayOnTap";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { TODAY_LINK } from "../lib/todayLink";
import { useDrawWidgetsMutation } from "../queries/widgetMutations";
import { useWidgetContent } from "./useWidgetContent";

/** Draws the widgets at launch and whenever their content changes, and opens Today on a tap. */
export function useWidgetSync() {
  const { widgets } = useServices();
  const { mutate: drawWidgets } = useDrawWidgetsMutation();
  // As JSON, equal content is an equal dependency.
  const contentJson = JSON.stringify(useWidgetContent());

  useEffect(() => {
    const content = JSON.parse(contentJson);
    if (widgets.isSupported && content) {
      drawWidgets(content);
    }
  }, [widgets, drawWidgets, contentJson]);

  // A tap that launches the app needs no listener, because Today is the first screen.
  const subscribeToTaps = useCallback(
    (listener) => widgets.subscribeToLinks((url) => url === TODAY_LINK && listener()),
    [widgets],
  );
  useOpenTodayOnTap(subscribeToTaps);
}
