import { create } from "zustand";

const MAX_ENTRY_COUNT = 20;

/** What the app asked the phone to do, newest first. */
export const useActivityStore = create(() => ({ entries: [] }));

let nextEntryId = 0;

export function recordActivity(text) {
  const entry = { id: nextEntryId++, text };
  useActivityStore.setState(({ entries }) => ({
    entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT),
  }));
}
