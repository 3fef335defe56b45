import { useColorScheme } from "react-native";

import WidgetNode from "./WidgetNode";

/** Shows the one of `trees` that matches the system's theme. `onPress` receives that tree. */
export default function WidgetDrawing({ trees, size, onPress }) {
  const tree = trees[useColorScheme()];
  return (
    <button
      className="widget"
      aria-label={tree.props.accessibilityLabel}
      style={size}
      onClick={() => onPress?.(tree)}
    >
      <WidgetNode node={tree} />
    </button>
  );
}
