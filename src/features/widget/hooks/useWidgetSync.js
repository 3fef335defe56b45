import { useCallback, useEffect, useRef } from "react";

import { useOpenTodayOnTap } from "../../../shared/hooks/useOpenTodayOnTap";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { TODAY_LINK } from "../lib/todayLink";
import { useDrawWidgetsMutation } from "../queries/widgetMutations";
import { useWidgetContent } from "./useWidgetContent";

/** Draws the widgets at launch and whenever their content changes, and opens Today on a tap. */
export function useWidgetSync() {
  const { widgets } = useServices();
  const { mutate: drawWidgets } = useDrawWidgetsMutation();
  const content = useWidgetContent();
  const drawnJsonRef = useRef(null);

  useEffect(() => {
    const contentJson = JSON.stringify(content);
    if (widgets.isSupported && content && contentJson !== drawnJsonRef.current) {
      drawnJsonRef.current = contentJson;
      drawWidgets(content);
    }
  }, [widgets, drawWidgets, content]);

  // A tap that launches the app needs no listener, because Today is the first screen.
  const subscribeToTaps = useCallback(
    (listener) => widgets.subscribeToLinks((url) => url === TODAY_LINK && listener()),
    [widgets],
  );
  useOpenTodayOnTap(subscribeToTaps);
}
