import { create } from "zustand";

/** The open sheets and dialogs as `{ id, close }`, topmost last. */
export const useOverlayStore = create(() => ({ overlays: [] }));

export function addOverlay(overlay) {
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
}

export function removeOverlay(overlayId) {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter(({ id }) => id !== overlayId),
  }));
}

export function closeOverlays() {
  useOverlayStore.getState().overlays.forEach((overlay) => overlay.close());
}
