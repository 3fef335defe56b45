import { useDeferredValue, useEffect, useMemo } from "react";

import { createTextIndex } from "../lib/text/textIndex";

/** Returns the `items` that `query` finds. `items` and `getText` must be stable between renders. */
export function useTextSearch(items, getText, query) {
  const deferredQuery = useDeferredValue(query);
  const textIndex = useMemo(() => createTextIndex(items, getText), [items, getText]);

  useEffect(() => {
    textIndex.prepareTerms();
  }, [textIndex]);

  return useMemo(() => textIndex.findItems(deferredQuery), [textIndex, deferredQuery]);
}
