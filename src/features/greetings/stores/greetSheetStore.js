import { create } from "zustand";

export const useGreetSheetStore = create(() => ({ celebrant: null }));

export function openGreetSheet(celebrant) {
  useGreetSheetStore.setState({ celebrant });
}

export function closeGreetSheet() {
  useGreetSheetStore.setState({ celebrant: null });
}
