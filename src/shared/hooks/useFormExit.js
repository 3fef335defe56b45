import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

import { showDialog } from "../stores/dialogStore";

/**
 * Closes a form's screen once it `isSaved`, and asks before unsaved changes are discarded.
 * `discardDialog` is `{ title, message, confirmLabel, cancelLabel }`.
 */
export function useFormExit({ isDirty, isSaved, discardDialog }) {
  const navigation = useNavigation();

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    showDialog({ ...discardDialog, onConfirm: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
