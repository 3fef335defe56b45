import { useCallback } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { describeNameDays } from "../lib/linkLabels";
import { MAX_LINK_COUNT } from "../lib/linkStorage";
import { useUpdateContactLinksMutation } from "../queries/linkQueries";

/** Returns the one-tap changes of Contacts Matching. Each confirms with a toast that offers undo. */
export function useUndoableLinkChanges() {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const { haptics } = useServices();
  const { mutate: updateLinks } = useUpdateContactLinksMutation();

  const saveWithUndo = useCallback(
    ({ contacts, changes, undoChanges, message }) => {
      const undoChange = () => updateLinks({ contacts, changes: undoChanges });
      updateLinks(
        { contacts, changes },
        {
          onSuccess() {
            haptics.playConfirmation();
            showToast(message, { label: strings.common.undo, onPress: undoChange });
          },
          onError(error) {
            if (error instanceof RangeError) {
              showToast(strings.contacts.tooManyChoices(MAX_LINK_COUNT));
            }
          },
        },
      );
    },
    [haptics, strings, updateLinks],
  );

  const chooseCandidate = useCallback(
    (contact, nameDay) =>
      saveWithUndo({
        contacts: [contact],
        changes: { nameDayId: nameDay.id },
        undoChanges: { nameDayId: null },
        message: `${contact.displayName}: ${describeNameDays([nameDay], currentDate, language)}`,
      }),
    [currentDate, language, saveWithUndo],
  );

  function setIgnored(contacts, ignored) {
    const formatCount = ignored ? strings.contacts.ignoredCount : strings.contacts.restoredCount;
    saveWithUndo({
      contacts,
      changes: { ignored },
      undoChanges: { ignored: !ignored },
      message: formatCount(contacts.length),
    });
  }

  return { chooseCandidate, setIgnored };
}
