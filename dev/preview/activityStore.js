import { create } from "zustand";

const MAX_ENTRY_COUNT = 20;

/** What the app asked the phone to do, newest first. */
export const useActivityStore = create(() => ({ entries: [] }));

let nextEntryId = 0;

/** An entry that `isBackground` appears in the panel only, not over the app. */
export function recordActivity(text, { isBackground = false } = {}) {
  const entry = { id: nextEntryId++, text, isBackground };
  useActivityStore.setState(({ entries }) => ({
    entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT),
  }));
}
