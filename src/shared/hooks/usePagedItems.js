import { useState } from "react";

const PAGE_SIZE = 40;

/** Limits `items` to `initialCount`; each call of `showNextPage` adds one page. */
export function usePagedItems(items, initialCount) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const visibleItems = items.slice(0, visibleCount);
  return {
    visibleItems,
    hiddenCount: items.length - visibleItems.length,
    showNextPage: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
