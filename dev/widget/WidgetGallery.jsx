import { useEffect, useState } from "react";

import { renderWidget } from "../../src/features/widget/drawing/renderWidget";
import { readWidgetInputs } from "../../src/features/widget/lib/readWidgetInputs";
import { createWidgetContent } from "../../src/features/widget/lib/widgetContent";
import { buildWidgetTrees } from "../../test/fakes/fakeWidgets";
import WidgetDrawing from "./WidgetDrawing";

const DEFAULT_SIZES = "350x140,168x168,130x102,276x102,276x220";
const READ_INTERVAL_MS = 200;

/**
 * Covers the app with the widget of `widgetStyle`, whatever the setting is.
 * @prop {string} [sizes] Such as "168x168,350x140", in dp.
 */
export default function WidgetGallery({ services, widgetStyle, sizes = DEFAULT_SIZES }) {
  const [content, setContent] = useState(null);

  // The app stores its contact matches some time after it starts.
  useEffect(() => {
    const timer = setInterval(async () => {
      const { inputs } = await readWidgetInputs(services);
      setContent(createWidgetContent({ ...inputs, style: widgetStyle }));
    }, READ_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, widgetStyle]);

  function renderDrawing(sizeText) {
    const [width, height] = sizeText.split("x").map(Number);
    const size = { width, height };
    return (
      <WidgetDrawing
        key={sizeText}
        trees={buildWidgetTrees(renderWidget(content, size))}
        size={size}
      />
    );
  }

  return (
    <div className="wallpaper widget-gallery">{content && sizes.split(",").map(renderDrawing)}</div>
  );
}
