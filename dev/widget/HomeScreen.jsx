import { useEffect, useState } from "react";

import { runWidgetTask } from "../../src/features/widget/lib/runWidgetTask";
import WidgetDrawing from "./WidgetDrawing";

const SIZES = [
  { width: 286, height: 120 },
  { width: 150, height: 160 },
];

/** Places widgets on the fake home screen, where the widget task and the app draw them. */
export default function HomeScreen({ services }) {
  const [treesByIndex, setTreesByIndex] = useState({});

  useEffect(() => {
    services.widgets.registerTask((draw) => runWidgetTask(services, draw));
    SIZES.forEach((size, index) =>
      services.widgets.addWidget(size, (trees) =>
        setTreesByIndex((current) => ({ ...current, [index]: trees })),
      ),
    );
  }, [services]);

  return (
    <div className="wallpaper">
      {Object.entries(treesByIndex).map(([index, trees]) => (
        <WidgetDrawing
          key={index}
          trees={trees}
          size={SIZES[index]}
          onPress={services.widgets.pressWidget}
        />
      ))}
    </div>
  );
}
