import { View } from "react-native";

import { useOverlayStore } from "../stores/overlayStore";

/**
 * Hides its content from screen readers and touches unless it is the topmost layer.
 * @prop {string} [overlayId] From `useOverlay`. The screens' own layer has none.
 */
export default function Layer({ overlayId, className = "", ...viewProps }) {
  const isTopmost = useOverlayStore(({ overlays }) => overlays.at(-1)?.id === overlayId);
  return (
    <View
      aria-hidden={!isTopmost}
      // A flattened view would re-parent its native children each time `isTopmost` changes.
      collapsable={false}
      className={`${isTopmost ? "pointer-events-auto" : "pointer-events-none"} ${className}`}
      {...viewProps}
    />
  );
}
