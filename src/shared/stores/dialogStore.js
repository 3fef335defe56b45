import { create } from "zustand";

export const useDialogStore = create(() => ({ dialog: null }));

/** Asks for confirmation. `dialog` is `{ title, message, confirmLabel, cancelLabel?, onConfirm }`. */
export function showDialog(dialog) {
  useDialogStore.setState({ dialog });
}

export function hideDialog() {
  useDialogStore.setState({ dialog: null });
}
