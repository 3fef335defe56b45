import { create } from "zustand";

import { hideToast } from "../../../shared/stores/toastStore";

export const useGreetSheetStore = create(() => ({ celebrant: null }));

export function openGreetSheet(celebrant) {
  // The toast about the previous person would cover this one's phone number.
  hideToast();
  useGreetSheetStore.setState({ celebrant });
}

export function closeGreetSheet() {
  useGreetSheetStore.setState({ celebrant: null });
}
