import { create } from "zustand";

/** The ids of the open sheets and dialogs, topmost last. */
export const useOverlayStore = create(() => ({ overlayIds: [] }));

export function addOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
}

export function removeOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({
    overlayIds: overlayIds.filter((id) => id !== overlayId),
  }));
}
