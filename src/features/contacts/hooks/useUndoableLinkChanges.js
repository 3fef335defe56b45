import { useCallback, useRef } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { describeNameDays } from "../lib/linkLabels";
import { MAX_LINK_COUNT } from "../lib/linkStorage";
import { useUpdateContactLinksMutation } from "../queries/linkQueries";

const DOUBLE_TAP_MS = 600;

/** Returns the one-tap changes of links. Each confirms with a toast that offers undo. */
export function useUndoableLinkChanges() {
  const { language, strings } = useI18n();
  const { currentDate } = useLocalDay();
  const { clock, haptics } = useServices();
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

  const lastChoiceTimeRef = useRef(-Infinity);
  const chooseCandidate = useCallback(
    (contact, nameDay) => {
      // The next row moves under the finger, so a double tap would assign two people.
      const choiceTime = clock.getNow().getTime();
      if (Math.abs(choiceTime - lastChoiceTimeRef.current) < DOUBLE_TAP_MS) {
        return;
      }
      lastChoiceTimeRef.current = choiceTime;
      saveWithUndo({
        contacts: [contact],
        changes: { nameDayId: nameDay.id },
        undoChanges: { nameDayId: null },
        message: `${contact.displayName}: ${describeNameDays([nameDay], currentDate, language)}`,
      });
    },
    [clock, currentDate, language, saveWithUndo],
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

  return { chooseCandidate, saveWithUndo, setIgnored };
}
