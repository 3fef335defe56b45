import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useState } from "react";

/** `selectedIds` is a Set, or null outside selection mode. Going back leaves that mode first. */
export function useContactSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  const toggleSelection = useCallback((contactId) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(contactId)) {
        nextIds.add(contactId);
      }
      return nextIds;
    });
  }, []);

  return { selectedIds, setSelectedIds, toggleSelection };
}
